import { clamp, lerp, toRadians } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Material } from "../materials";
import { joinLines } from "./edges";
import type { Outline, Point } from "./outline";
import { createEllipse } from "./primitives";
import { createRandom, scatterPositions } from "./random";
import { getDetailScale, snapOutline } from "./snap";

/** (x, y) is the base of the trunk. */
export interface Palm extends Point {
  height: number;
  /** Horizontal offset of the crown relative to `height`. */
  lean: number;
  frondLength: number;
}

export interface PalmMaterials {
  fronds: Material;
  trunk: Material;
}

const TRUNK_SEGMENT_COUNT = 12;
const REAR_FROND_ANGLES_DEG = [-134, -88, -36, 40, 90, 132];
const FRONT_FROND_ANGLES_DEG = [-112, -60, -14, 16, 64, 116];

// In points. A palm with shorter fronds gets no coconuts and no rings on its trunk.
const MIN_DETAILED_FROND_LENGTH = 30;

/** The trunk leans most at its base and straightens toward the crown. */
function getTrunkPoint({ x, y, height, lean }: Palm, fraction: number): Point {
  return { x: x + height * lean * (1 - (1 - fraction) ** 1.9), y: y - height * fraction };
}

function createTrunk(palm: Palm, ringCount: number) {
  function getSurfacePoint(fraction: number, across: number): Point {
    const { x, y } = getTrunkPoint(palm, fraction);
    const halfWidth =
      palm.frondLength * (lerp(0.066, 0.034, fraction) + 0.05 * (1 - fraction) ** 8);
    return { x: x + halfWidth * across, y };
  }
  const createEdge = (across: number) =>
    Array.from({ length: TRUNK_SEGMENT_COUNT + 1 }, (_, index) =>
      getSurfacePoint(index / TRUNK_SEGMENT_COUNT, across),
    );
  const rings = scatterPositions(createRandom(palm.y), 0.06, 0.94, ringCount).map((fraction) => [
    getSurfacePoint(fraction + 0.008, -0.9),
    getSurfacePoint(fraction + 0.004, 1),
    getSurfacePoint(fraction - 0.003, 1),
  ]);
  return {
    silhouette: joinLines(createEdge(-1), createEdge(1)),
    left: joinLines(createEdge(-1), createEdge(0.1)),
    rings,
  };
}

/** Returns the leaflets above and below a rib that leaves `root` at `angleDeg`, clockwise from up. */
function createFrond(root: Point, length: number, angleDeg: number, leafletCount: number) {
  const random = createRandom(angleDeg);
  const sine = Math.sin(toRadians(angleDeg));
  const cosine = Math.cos(toRadians(angleDeg));
  const droop = random(0.36, 0.46) + 0.12 * cosine;
  const curl = Math.sign(sine) * (0.3 * cosine - 0.06);

  function getPoint(fraction: number, reach: number): Point {
    const heading = Math.atan2(2 * droop * fraction - cosine, sine + 2 * curl * fraction);
    // Leaflets close toward the rib near its tip, and sag under their own weight.
    const leafletAngle = heading + Math.sign(reach) * lerp(0.95, 0.3, fraction ** 2);
    const size = Math.abs(reach) * Math.sin(Math.PI * 0.88 * fraction) ** 0.7;
    const x = sine * fraction + curl * fraction ** 2 + size * Math.cos(leafletAngle);
    const y = droop * fraction ** 2 - cosine * fraction + size * (Math.sin(leafletAngle) + 0.35);
    return { x: root.x + x * length, y: root.y + y * length };
  }

  function createSide(reach: number, count: number, overlap: number): Outline {
    const edge = Array.from({ length: count }, (_, index) => [
      getPoint(lerp(0.12, 0.98, index / count), reach * 0.2),
      getPoint(lerp(0.12, 0.98, (index + 0.5) / count), reach * random(0.8, 1.15)),
    ]).flat();
    const rib = [0.85, 0.62, 0.35, 0].map((fraction) => getPoint(fraction, -reach * overlap));
    return [...edge, getPoint(1.08, 0), ...rib];
  }

  return {
    upper: createSide(-0.13 * Math.sign(sine), Math.ceil(leafletCount * 0.6), 0.35),
    lower: createSide(0.29 * Math.sign(sine), leafletCount, 0),
  };
}

function createPalmParts(canvas: Canvas, palm: Palm) {
  const { frondLength } = palm;
  const random = createRandom(palm.x);
  const crown = getTrunkPoint(palm, 1);
  const screenLength = frondLength * getDetailScale(canvas);
  const isDetailed = screenLength > MIN_DETAILED_FROND_LENGTH && !canvas.isGlance;
  const leafletCount = clamp(Math.round(screenLength / (canvas.isGlance ? 6 : 4.6)), 3, 14);
  const createFronds = (anglesDeg: number[], length: number) =>
    anglesDeg.map((angleDeg) =>
      createFrond(
        crown,
        length * (random(1.04, 1.2) - Math.abs(angleDeg) / 420),
        angleDeg + random(-9, 9),
        leafletCount,
      ),
    );
  const rearFronds = createFronds(REAR_FROND_ANGLES_DEG, frondLength * 0.86);
  const frontFronds = createFronds(FRONT_FROND_ANGLES_DEG, frondLength);
  const coconuts = (isDetailed ? [-1, 0, 1] : []).map((side) =>
    createEllipse(crown.x + side * 5, crown.y + 10 - Math.abs(side) * 4, 3.8),
  );
  const trunk = createTrunk(palm, isDetailed ? 20 : 0);
  return {
    trunk: [trunk.silhouette],
    trunkLeft: [trunk.left],
    trunkDetails: [...trunk.rings, ...coconuts],
    rear: rearFronds.map(({ lower }) => snapOutline(canvas, lower)),
    lower: frontFronds.map(({ lower }) => lower),
    upper: frontFronds.map(({ upper }) => upper),
  };
}

/** Draws one depth band of coconut palms as up to six shapes. */
export function drawPalms(canvas: Canvas, palms: Palm[], { fronds, trunk }: PalmMaterials): void {
  const parts = palms
    .filter(({ x, height, lean, frondLength }) =>
      canvas.isInView(x, height * Math.abs(lean) + frondLength * 1.2),
    )
    .map((palm) => createPalmParts(canvas, palm));
  const listOutlines = (name: keyof (typeof parts)[number]) => parts.flatMap((part) => part[name]);
  canvas.fill(listOutlines("rear"), fronds.shade);
  canvas.fill(listOutlines("trunk"), trunk.right);
  canvas.fill(listOutlines("trunkLeft"), trunk.left);
  canvas.fill(listOutlines("trunkDetails"), trunk.shade);
  canvas.fill(listOutlines("lower"), fronds.mid);
  canvas.fill(listOutlines("upper"), fronds.lit);
}
