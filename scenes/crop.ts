import { clamp } from "@/utils/math";
import type { Frame, Rect } from "./drawing";
import { STAGE_HEIGHT, STAGE_WIDTH, type Landscape } from "./landscape";

/** The text region of a frame, classified by its effect on the crop. At most one is present. */
export interface TextLayout {
  /** Text that leaves room for the whole landscape below it. */
  header?: Rect;
  /** Text that is too tall to be a header. The subject moves to its right. */
  sidebar?: Rect;
}

/** How a frame shows the stage. Rectangles are in stage units. */
export interface Crop {
  /** The visible part of the stage. */
  view: Rect;
  /** Points per stage unit. */
  scale: number;
  text: TextLayout;
  /** The range of the centers of the sun and the moon. Its bottom edge is the horizon. */
  skyBand: Rect;
}

const MAX_HEADER_FRACTION = 0.72;
const MIN_VIEW_WIDTH = 470;
const MIN_SKY_ABOVE_SUBJECT = { full: 130, glance: 60 };
const HEADER_CLEARANCE = { full: 54, glance: 5 };
const MAX_SKY_BAND_WIDTH = 600;
/** Exceeds the radius of the sun and of the moon. */
const SKY_BAND_MARGIN = 40;
/** Keeps the sun and the moon out of the darker half of the sidebar scrim's fade. */
const SIDEBAR_CLEARANCE = 130;
// Beside a sidebar, these stage positions leave room for sunrise and sunset around the subject.
const MAX_SIDEBAR_RIGHT = 620;
const MIN_VIEW_RIGHT = 1255;

function getViewBottom(subject: Rect, frame: Frame): number {
  return frame.detail === "glance" ? subject.y + subject.height : STAGE_HEIGHT;
}

/** Returns the height of the view that puts `subject` below `header`. */
function getHeightWithHeader(subject: Rect, frame: Frame, header: Rect): number {
  const headerFraction = (header.y + header.height) / frame.height;
  if (headerFraction > MAX_HEADER_FRACTION) return Infinity;
  const groundHeight = getViewBottom(subject, frame) - subject.y;
  return (groundHeight + HEADER_CLEARANCE[frame.detail]) / (1 - headerFraction);
}

function classifyTextRegion(subject: Rect, frame: Frame): TextLayout {
  const { width, height, textRegion } = frame;
  if (!textRegion) return {};
  const viewWidth = (getHeightWithHeader(subject, frame, textRegion) * width) / height;
  return viewWidth <= STAGE_WIDTH ? { header: textRegion } : { sidebar: textRegion };
}

function getView(subject: Rect, frame: Frame, { header, sidebar }: TextLayout): Rect {
  const aspect = frame.width / frame.height;
  const bottom = getViewBottom(subject, frame);
  const preferredHeight = Math.max(
    MIN_VIEW_WIDTH / aspect,
    bottom - subject.y + MIN_SKY_ABOVE_SUBJECT[frame.detail],
    header ? getHeightWithHeader(subject, frame, header) : 0,
  );
  const sidebarFraction = sidebar ? (sidebar.x + sidebar.width) / frame.width : 0;
  const maxWidth = clamp(MAX_SIDEBAR_RIGHT / sidebarFraction, MIN_VIEW_RIGHT, STAGE_WIDTH);
  const height = Math.min(preferredHeight, maxWidth / aspect);
  const width = height * aspect;

  const centeredX = subject.x + subject.width / 2 - (width * (1 + sidebarFraction)) / 2;
  const x = sidebar ? Math.max(centeredX - SIDEBAR_CLEARANCE, MIN_VIEW_RIGHT - width) : centeredX;
  // A frame that is too wide for the stage loses foreground, not the top of the subject.
  const y = Math.min(bottom - height, subject.y - MIN_SKY_ABOVE_SUBJECT.glance);
  return { x: clamp(x, 0, STAGE_WIDTH - width), y, width, height };
}

function getSkyBand(view: Rect, horizonY: number, { header, sidebar }: TextLayout): Rect {
  const freeLeft = sidebar ? sidebar.x + sidebar.width + SIDEBAR_CLEARANCE : view.x;
  const right = Math.min(
    view.x + view.width - SKY_BAND_MARGIN,
    (STAGE_WIDTH + MAX_SKY_BAND_WIDTH) / 2,
  );
  const left = Math.max(freeLeft + SKY_BAND_MARGIN, (STAGE_WIDTH - MAX_SKY_BAND_WIDTH) / 2);
  const freeTop = header ? header.y + header.height : Math.max(view.y + 20, horizonY - 400);
  const top = freeTop + SKY_BAND_MARGIN;
  return { x: left, y: top, width: Math.max(0, right - left), height: horizonY - top };
}

export function getCrop({ subject, horizonY }: Landscape, frame: Frame): Crop {
  const frameText = classifyTextRegion(subject, frame);
  const view = getView(subject, frame, frameText);
  const scale = frame.height / view.height;
  const toStageRect = (region?: Rect) =>
    region && {
      x: view.x + region.x / scale,
      y: view.y + region.y / scale,
      width: region.width / scale,
      height: region.height / scale,
    };
  const text = {
    header: toStageRect(frameText.header),
    sidebar: toStageRect(frameText.sidebar),
  };
  return { view, scale, text, skyBand: getSkyBand(view, horizonY, text) };
}
