import type { Canvas } from "@/scenes/canvas";
import type { Slot } from "@/scenes/drawing";
import { bindOpacity, LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { joinLines } from "@/scenes/kit/edges";
import {
  createControl,
  parseOutlines,
  transformPath,
  type Outline,
  type Point,
} from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createDiamond, createRect, createStroke } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { lerp } from "@/utils/math";
import { BRIDGE_WATER_Y, DECK_Y, MATERIALS } from "./materials";

const { steel, masonry, brick, slate, copper, iron, floodlight } = MATERIALS;

/** A parabola between the pylons. */
interface Chord {
  endY: number;
  crownY: number;
}

const UPPER_CHORD: Chord = { endY: 772, crownY: 694 };
const LOWER_CHORD: Chord = { endY: 832, crownY: 712 };
const DECK_CHORD: Chord = { endY: DECK_Y + 3, crownY: DECK_Y + 3 };
const SPAN = { left: 846, right: 1154 };
const PANEL_COUNT = 16;
export const PYLON_POSITIONS = [SPAN.left - 18, SPAN.right + 18];
const VIADUCT_ARCH_WIDTH = 62;
const VIADUCT_ARCH_COUNT = 7;
const PARAPETS = "M376 794 828 794 828 798.5 376 798.5 M1172 794 1624 794 1624 798.5 1172 798.5";

// Drawn around the middle of the water line.
const PYLON =
  "M-23 0-23-10-20-13-18-88-21-90-21-95-16-95-16-104 16-104 16-95 21-95 21-90 18-88 20-13 23-10 23 0";
const PYLON_LEFT_FACE = "M-23 0-23-10-20-13-18-88-21-90-21-95-16-95-16-104 7-104 9-90 10 0";
const PYLON_ROOF = "M-18-104Q-8-108-1-118L0-126 1-118Q8-108 18-104";
const PYLON_OPENING = "M-10-56-10-74Q-4.5-84 1-74L1-56";
const PYLON_COURSES =
  "M-18-89 18-89 18-85.5-18-85.5 M-19-46 19-46 19-43-19-43 M-20-14 20-14 21-12-21-12 M-23-5 23-5 23 0-23 0 M-16-104 16-104 16-101.5-16-101.5";
const VIADUCT_ARCH = "M-31.5 0-31.5-47 31.5-47 31.5 0 24 0 24-12Q23-34 0-35Q-23-34-24-12L-24 0";
const VIADUCT_SOFFIT = "M24 0 24-12Q23-34 0-35L-8-34Q16-32 17-12L17-3";
const VIADUCT_COURSES =
  "M-31.5-43 31.5-43 31.5-41-31.5-41 M24-5 31.5-5 31.5 0 24 0 M-31.5-5-24-5-24 0-31.5 0";

function listJoints({ endY, crownY }: Chord): Point[] {
  return Array.from({ length: PANEL_COUNT + 1 }, (_, index) => {
    const fraction = index / PANEL_COUNT;
    return {
      x: lerp(SPAN.left, SPAN.right, fraction),
      y: lerp(crownY, endY, (2 * fraction - 1) ** 2),
    };
  });
}

function createChord({ endY, crownY }: Chord): Point[] {
  return [
    { x: SPAN.left, y: endY },
    createControl((SPAN.left + SPAN.right) / 2, 2 * crownY - endY),
    { x: SPAN.right, y: endY },
  ];
}

function createChords(): Outline[] {
  return [createStroke(createChord(UPPER_CHORD), 4), createStroke(createChord(LOWER_CHORD), 6)];
}

/** The posts, hangers and diagonals between the chords and the deck. */
function createWebbing(): Outline[] {
  const lowerJoints = listJoints(LOWER_CHORD);
  return listJoints(UPPER_CHORD).flatMap((joint, index) => {
    const bottom = Math.max(DECK_Y, lowerJoints[index]?.y ?? 0);
    const innerJoint = lowerJoints[index + Math.sign(PANEL_COUNT / 2 - index)] ?? joint;
    return [
      createRect(joint.x - 0.8, joint.y, 1.6, bottom - joint.y),
      createStroke([joint, innerJoint], 1.7),
    ];
  });
}

function createDeck(): Outline {
  return createRect(SPAN.left, DECK_Y, SPAN.right - SPAN.left, 6);
}

function createPylonParts(path: string): Outline[] {
  return PYLON_POSITIONS.flatMap((x) => transformPath(path, { x, y: BRIDGE_WATER_Y }));
}

/** The two viaducts mirror each other, so that each arch shows the soffit that faces midstream. */
function createViaductParts(path: string): Outline[] {
  return PYLON_POSITIONS.flatMap((pylonX) => {
    const direction = Math.sign(pylonX - SPAN.left);
    return Array.from({ length: VIADUCT_ARCH_COUNT }, (_, index) => {
      const x = pylonX + direction * (48 + index * VIADUCT_ARCH_WIDTH);
      return transformPath(path, { x, y: BRIDGE_WATER_Y, scaleX: direction });
    }).flat();
  });
}

export function drawBridgeReflection(reflection: Canvas): void {
  const createPaint = (slot: Slot) =>
    createVerticalGradient(690, BRIDGE_WATER_Y, createFadeStops(slot, [0, 0.65]));
  // Only straight edges ripple.
  const chords = [UPPER_CHORD, LOWER_CHORD].map((chord) => createStroke(listJoints(chord), 6));
  reflection.fill(chords, createPaint(steel.shade));
  reflection.fill(
    [...createViaductParts(VIADUCT_ARCH), ...createPylonParts(PYLON)],
    createPaint(slate.mid),
  );
}

export function drawBridge(canvas: Canvas): void {
  canvas.fill(
    [...createWebbing(), createRect(SPAN.left, DECK_Y, SPAN.right - SPAN.left, 9)],
    steel.shade,
  );
  canvas.fill(
    [...createChords(), createDeck()],
    createVerticalGradient(700, 840, [steel.lit, steel.mid]),
  );
  canvas.fill(createViaductParts(VIADUCT_SOFFIT), brick.shade);
  canvas.fill(
    createViaductParts(VIADUCT_ARCH),
    createVerticalGradient(DECK_Y, BRIDGE_WATER_Y, [brick.lit, brick.mid]),
  );
  canvas.fill(parseOutlines(PARAPETS), masonry.lit);
  canvas.fill(createPylonParts(PYLON), masonry.right);
  canvas.fill(createPylonParts(PYLON_LEFT_FACE), masonry.left);
  if (!canvas.isGlance)
    canvas.fill(
      [...createPylonParts(PYLON_COURSES), ...createViaductParts(VIADUCT_COURSES)],
      createSolid(SLOTS.shadow, 0.24),
    );
  canvas.fill(createPylonParts(PYLON_ROOF), copper.mid);
  canvas.fill(createPylonParts(PYLON_OPENING), iron.mid);
}

export function drawBridgeLights(canvas: Canvas): void {
  const bulbs = [...listJoints(UPPER_CHORD), ...listJoints(DECK_CHORD)].map(({ x, y }) =>
    createDiamond(x, y, 2.2),
  );
  const floodlitSteel = [...createChords(), createDeck()];
  canvas.addLayer({ opacities: [...LAMP_OPACITIES, bindOpacity("darkness", -0.1, 0.45)] }, () => {
    canvas.fill(floodlitSteel, createSolid(floodlight.lit, 0.62));
    canvas.fill(
      [...createPylonParts(PYLON), joinLines(createChord(UPPER_CHORD), createChord(LOWER_CHORD))],
      createVerticalGradient(
        720,
        BRIDGE_WATER_Y,
        createFadeStops(floodlight.lit, [0.06, 0.16, 0.6]),
      ),
    );
    canvas.fill([...bulbs, ...createPylonParts(PYLON_OPENING)], SLOTS.lampCore);
  });
}
