import type { Canvas } from "@/scenes/canvas";
import { bindConstant, NIGHT_SKY_OPACITIES } from "@/scenes/kit/bindings";
import { joinLines, roughenLine } from "@/scenes/kit/edges";
import { drawGlow } from "@/scenes/kit/lamps";
import { parseOutlines, type Outline, type Point } from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { snapOutline } from "@/scenes/kit/snap";
import { SLOTS } from "@/scenes/materials";
import { toRadians } from "@/utils/math";
import { HORIZON_Y, MATERIALS } from "./materials";

const { galaxyArm, galaxyCore } = MATERIALS;

const BAND_ORIGIN = { x: 800, y: HORIZON_Y };
const BAND_ANGLE_DEG = -64;
const BAND_LENGTH = 1000;

/** `along` and `across` are in the band's axes. */
const GLOWS = [
  { along: 330, across: 0, length: 2400, width: 380, opacity: 0.22, slot: galaxyArm.lit },
  { along: 180, across: 4, length: 540, width: 210, opacity: 0.4, slot: galaxyCore.lit },
];

// In the band's axes: x is along it and y is across it.
const DUST_LANES = `M90 4 170-10 240-4 300-16 380-2 450-10 540 6 640 2 760 18 640 14 530 20 450 4 390 16 310 4 250 18 180 8 90 4
  M300-8 350-34 430-44 370-24 330-4 M200 10 250 40 310 48 262 28 240 8 M520 4 580-26 660-30 596-14 560 8`;

function getBandPoint(along: number, across: number): Point {
  const cosine = Math.cos(toRadians(BAND_ANGLE_DEG));
  const sine = Math.sin(toRadians(BAND_ANGLE_DEG));
  return {
    x: BAND_ORIGIN.x + along * cosine - across * sine,
    y: BAND_ORIGIN.y + along * sine + across * cosine,
  };
}

/** Triangles are the shortest outlines, and read as dots at this size. */
function createStarDust(canvas: Canvas): Outline[] {
  const random = createRandom("galaxy");
  return scatterPositions(random, 0.1, 1, canvas.isGlance ? 130 : 520).map((fraction) => {
    const across = Math.sign(random(-1, 1)) * (8 + 95 * random() * random());
    const { x, y } = getBandPoint(BAND_LENGTH * fraction ** 1.3, across);
    const size = (0.7 + random() ** 3 * 1.2) / canvas.scale;
    return [
      { x, y },
      { x: x + size, y },
      { x: x + size / 2, y: y + size },
    ];
  });
}

/** Returns a ragged band. Several translucent ones add up to mottled star clouds. */
function createStarCloud(canvas: Canvas, halfWidth: number): Outline {
  const random = createRandom(halfWidth);
  const createEdge = (direction: number) =>
    scatterPositions(random, 0, BAND_LENGTH, 16).map((along) =>
      getBandPoint(
        along,
        direction * halfWidth * random(0.55, 1.25) * (1.15 - (0.5 * along) / BAND_LENGTH),
      ),
    );
  return snapOutline(
    canvas,
    roughenLine(joinLines(createEdge(-1), createEdge(1)), random, 0.26, 20),
  );
}

function drawStarClouds(canvas: Canvas): void {
  const random = createRandom("dust");
  const cloudPaint = createVerticalGradient(
    0,
    HORIZON_Y,
    createFadeStops(galaxyCore.lit, [0, 0.02, 0.036, 0]),
  );
  for (const halfWidth of [88, 62, 40]) canvas.fill(createStarCloud(canvas, halfWidth), cloudPaint);
  const lanes = parseOutlines(DUST_LANES).map((lane) => lane.map(({ x, y }) => getBandPoint(x, y)));
  for (const roughness of [0.3, 0.18]) {
    canvas.fill(
      lanes.map((lane) => snapOutline(canvas, roughenLine(lane, random, roughness, 14))),
      createVerticalGradient(0, HORIZON_Y, createFadeStops(SLOTS.skyUpper, [0.1, 0.16, 0.17, 0])),
    );
  }
}

export function drawMilkyWay(canvas: Canvas): void {
  for (const { along, across, length, width, opacity, slot } of GLOWS) {
    const pivot = getBandPoint(along, across);
    const rotationDeg = bindConstant(BAND_ANGLE_DEG);
    const scaleX = bindConstant(length / width);
    canvas.addLayer({ pivot, rotationDeg, scaleX, opacities: NIGHT_SKY_OPACITIES }, () =>
      drawGlow(canvas, { ...pivot, radius: width / 2, opacity, slot }),
    );
  }
  if (!canvas.isGlance)
    canvas.addLayer({ opacities: NIGHT_SKY_OPACITIES }, () => drawStarClouds(canvas));
  const topOpacity = canvas.text.header ? 0.22 : 0.7;
  const stops = createFadeStops(SLOTS.star, [topOpacity, 0.85, 0.8, 0.5, 0]);
  canvas.addLayer({ opacities: NIGHT_SKY_OPACITIES }, () =>
    canvas.fill(
      createStarDust(canvas),
      createVerticalGradient(canvas.skyBand.y - 40, HORIZON_Y, stops),
    ),
  );
}
