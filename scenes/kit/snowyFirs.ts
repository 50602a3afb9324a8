// Firs under whole capes of snow, for the middle distance. `drawLadenSpruces` suits near trees.
import { clamp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Material } from "../materials";
import { joinLines } from "./edges";
import type { Fir } from "./firs";
import type { Outline, Point } from "./outline";
import { createRandom } from "./random";
import { getDetailScale, snapOutline } from "./snap";

type TierFaces = Record<"needles" | "snow" | "rightSnow", Outline>;

/** Returns the lower edges of one tier from left to right: lobes of snow, and needles below them. */
function createTierEdges(center: Point, reach: number, spacing: number, lobeCount: number) {
  const random = createRandom(center.y);
  const tilt = spacing * random(-0.22, 0.22);
  const getPoint = (across: number, below: number): Point => ({
    x: center.x + across * reach,
    y: center.y + reach * 0.2 * (1 - across * across) + tilt * across + spacing * below,
  });
  const snowEdge = [getPoint(-1, 0)];
  const needleEdge = [getPoint(-0.94, 0), getPoint(-1.08, 0.36)];
  let start = -1;
  for (let lobe = 1; lobe <= lobeCount; lobe++) {
    const isLast = lobe === lobeCount;
    const end = isLast ? 1 : (2 * (lobe + random(-0.25, 0.25))) / lobeCount - 1;
    const notch = isLast ? 0 : random(-0.45, -0.15);
    const sag = random(0.25, 0.6);
    const middle = (start + end) * 0.55;
    snowEdge.push({ ...getPoint(middle, sag), isControl: true }, getPoint(end, notch));
    needleEdge.push(getPoint(middle * 0.8, sag * 0.5 + 0.34), getPoint(end * 1.08, notch + 0.42));
    start = end;
  }
  return { snowEdge, needleEdge: [...needleEdge, getPoint(0.94, 0)] };
}

function createTiers({ x, y, height }: Fir, scale: number): TierFaces[] {
  const random = createRandom(x);
  const tierCount = clamp(Math.round(Math.sqrt(height) * 0.62), 4, 10);
  const maxReach = height * random(0.23, 0.27);
  const tiers: TierFaces[] = [];
  let upperY = y - height;
  let upperEdge: Point[] = [{ x, y: upperY }];
  for (let tier = 1; tier <= tierCount; tier++) {
    const fraction = ((tier + random(-0.15, 0.15)) / tierCount) ** 1.15;
    const reach = maxReach * fraction ** 0.92 * random(0.9, 1.1);
    const center = { x: x + reach * random(-0.1, 0.1), y: y - height * (1 - 0.9 * fraction) };
    const lobeCount = Math.max(2, Math.round((reach * scale) / 7) + 1);
    const { snowEdge, needleEdge } = createTierEdges(center, reach, center.y - upperY, lobeCount);
    const rightSnowEdge = snowEdge.slice(Math.ceil(lobeCount / 2) * 2);
    const rightUpperEdge = upperEdge.filter((point) => point.x >= x);
    tiers.push({
      needles: joinLines(needleEdge, upperEdge),
      snow: joinLines(snowEdge, upperEdge),
      rightSnow: joinLines(rightSnowEdge, rightUpperEdge),
    });
    upperEdge = needleEdge.slice(2, -2);
    upperY = center.y;
  }
  return tiers;
}

/** Draws one depth band as three shapes. */
export function drawSnowyFirs(
  canvas: Canvas,
  firs: Fir[],
  needles: Material,
  snow: Material,
): void {
  const tiers = firs
    .filter((fir) => canvas.isInView(fir.x, fir.height / 3))
    .flatMap((fir) => createTiers(fir, getDetailScale(canvas)));
  const getFaces = (name: keyof TierFaces) => tiers.map((tier) => snapOutline(canvas, tier[name]));
  canvas.fill(getFaces("needles"), needles.mid);
  canvas.fill(getFaces("snow"), snow.left);
  canvas.fill(getFaces("rightSnow"), snow.right);
}
