import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { drawGlow, drawWindows } from "@/scenes/kit/lamps";
import { parseOutline, parseOutlines, transformPath, type Point } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createStroke } from "@/scenes/kit/primitives";
import { MATERIALS } from "./materials";

const { snow, darkTimber, plaster } = MATERIALS;

const LANE =
  "M960 741 970 741Q958 756 976 770Q1000 790 950 812Q896 836 906 866Q920 904 1030 970L890 970Q836 906 848 864Q864 830 926 810Q976 790 962 772Q944 756 960 741";
const SLEIGH_TRACKS = `M974 784Q968 798 932 811Q874 832 864 864Q858 906 924 970
  M980 784Q976 798 944 812Q888 835 890 866Q898 906 992 970`;
const FENCE_LINE = "M786 892 800 868 816 851 836 839 857 829 878 822 898 816";

const LAMP = { x: 938, y: 802 };
const LAMP_POST = "M-1.6 0-0.9-38-3.4-39 3.4-39 0.9-38 1.6 0 M-6-48 0-54 6-48";
const LAMP_GLASS = "M-3-39-4.5-48 4.5-48 3-39";

// Drawn 100 units high.
const POST = "M-8 0-7-100 7-100 8 0";
const POST_CAP = "M-13-95Q0-132 13-95";

/** Nearer posts are taller. */
function getPostHeight({ y }: Point): number {
  return (y - 776) * 0.3;
}

function drawFence(canvas: Canvas): void {
  const feet = parseOutline(FENCE_LINE);
  const createParts = (path: string) =>
    feet.flatMap((foot) =>
      transformPath(path, {
        ...foot,
        scale: getPostHeight(foot) / 100,
        rotationDeg: 5 * Math.sin(foot.x),
      }),
    );
  const createRail = (heightFraction: number) =>
    createStroke(
      feet.map((foot) => ({ x: foot.x, y: foot.y - getPostHeight(foot) * heightFraction })),
      2.4,
      0.9,
    );
  canvas.fill([...createParts(POST), createRail(0.35), createRail(0.72)], darkTimber.lit);
  if (!canvas.isGlance) canvas.fill([...createParts(POST_CAP), createRail(0.79)], snow.lit);
}

/** Leads from the foreground, past a fence and a street lamp, to the church door. */
export function drawLane(canvas: Canvas): void {
  canvas.fill(parseOutline(LANE), createSolid(snow.shade, 0.24));
  canvas.fill(
    parseOutlines(SLEIGH_TRACKS).map((track) => createStroke(track, 0.2, 4)),
    createSolid(snow.shade, 0.5),
  );
  drawFence(canvas);
  canvas.fill(transformPath(LAMP_POST, LAMP), darkTimber.mid);
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () =>
    drawGlow(canvas, { x: LAMP.x, y: LAMP.y - 44, radius: 48, opacity: 0.7 }),
  );
  drawWindows(canvas, transformPath(LAMP_GLASS, LAMP), plaster.lit);
}
