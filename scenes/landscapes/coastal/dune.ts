import type { Canvas } from "@/scenes/canvas";
import { closeLine, flattenLine, getLineY } from "@/scenes/kit/edges";
import { createGrass, type Tuft } from "@/scenes/kit/grass";
import { parseOutline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createEllipse, createStroke } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks } from "@/scenes/kit/rocks";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { MATERIALS } from "./materials";

const { dune, weed, thrift, wetRock } = MATERIALS;

const CREST = parseOutline(
  "M0 915Q150 905 300 950Q450 985 600 950Q740 915 850 950Q960 980 1080 968Q1180 958 1280 938Q1400 925 1520 958Q1680 975 1820 925Q1920 900 2000 905",
);
const GROUND = flattenLine(CREST);

/** The grass is tallest on the crests, so that the hollows keep the beach in view. */
function scatterTufts(count: number): Tuft[] {
  const random = createRandom(count);
  return scatterPositions(random, 0, STAGE_WIDTH, count).map((x) => {
    const y = getLineY(GROUND, x) + 5;
    const height = (16 + (976 - y) * 1.25) * random(0.7, 1.15);
    return { x, y, height, bladeCount: Math.round(3 + height / 9) };
  });
}

function drawThrift(canvas: Canvas): void {
  const random = createRandom("thrift");
  const blossoms = [380, 800, 868, 1205, 1440]
    .flatMap((clumpX) => scatterPositions(random, clumpX - 26, clumpX + 26, 7))
    .map((x) => ({ x, y: getLineY(GROUND, x) + random(-10, 20) }));
  canvas.fill(
    blossoms.map(({ x, y }) =>
      createStroke(
        [
          { x, y },
          { x: x + random(-4, 4), y: y + 22 },
        ],
        1,
        0.2,
      ),
    ),
    dune.lit,
  );
  canvas.fill(
    blossoms.map(({ x, y }) => createEllipse(x, y, random(2, 3), 2.2)),
    createVerticalGradient(920, 990, [thrift.lit, thrift.shade]),
  );
}

/** The dark foreground: boulders, marram grass and sea thrift. A glance crop ends above it. */
export function drawDune(canvas: Canvas): void {
  if (canvas.isGlance) return;
  drawRocks(
    canvas,
    [
      { x: 1176, y: 968, width: 84, height: 46, topWidth: 0.4, lean: 0.08 },
      { x: 1114, y: 972, width: 42, height: 22 },
    ],
    wetRock,
  );
  canvas.fill(
    createGrass(canvas, scatterTufts(28)),
    createVerticalGradient(870, 975, [weed.lit, dune.lit]),
  );
  canvas.fill(
    [closeLine(CREST, STAGE_HEIGHT + 1), ...createGrass(canvas, scatterTufts(44))],
    createVerticalGradient(880, 990, [dune.lit, dune.shade]),
  );
  drawThrift(canvas);
}
