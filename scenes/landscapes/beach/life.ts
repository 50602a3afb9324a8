import type { Canvas } from "@/scenes/canvas";
import { bindNumber, LIFE_OPACITIES } from "@/scenes/kit/bindings";
import { createCrossingMotion, createDartMotion, createFlapMotion } from "@/scenes/kit/motions";
import { transformPath } from "@/scenes/kit/outline";
import { HORIZON_Y, MATERIALS, SHORE } from "./materials";

const { whitePaint, timber, rock, iron } = MATERIALS;

// Drawn heading right, around the feet.
const SANDPIPER_BELLY = "M-8-9Q-3-3.5 2-5Q7-7 7-13L3-13";
const SANDPIPER_BACK = "M-11-10Q-3-14 2.5-13Q3-17 6-16.5Q8.5-16 8.2-13Q5-12.5 4-10Q-2-6.5-11-10";
const SANDPIPER_LEGS_AND_BILL =
  "M-1.5-5.5-0.5-5.5-2.5 0-3.5 0 M0.5-5.5 1.5-5.5 3.5 0 2.5 0 M8-14.8 14.5-12 7.8-13.4";

// Drawn heading left, around the shoulder.
const PELICAN_BODY = "M-9-1Q0-4 10-1L18 0 16 2Q4 6-6 4Q-10 3-9-1";
const PELICAN_HEAD = "M-5-1Q-5-7-10-6.5Q-13-6-13-3.5L-9.5-2Q-11 2-7 3";
const PELICAN_CROWN = "M-7-3Q-7.6-6-10.2-5.7Q-12-5.4-12.2-3.8";
const PELICAN_BILL = "M-12.5-5.4-26-1.4-25.5-0.4Q-16 1-10.5-2.6";
const PELICAN_WINGS = `M-3 0-4-10Q3-19 19-23L15-19.5 19-19.5 14-16.5 17-16Q9-13 8-8L8 0
  M-4 0-9-9Q-9-15-4-20L-3-16-1-18-1-9 3 0`;

/** Positions at low water. A rotated bird is probing the sand. */
const SANDPIPERS = [
  { x: 1100, y: 784, scale: 0.8 },
  { x: 1124, y: 788, scale: 0.9, rotationDeg: 30 },
  { x: 1158, y: 787, scale: 0.85 },
];

const PELICANS = [
  { x: 1092, y: 540, scale: 0.95 },
  { x: 1140, y: 562, scale: 0.75 },
];

/** Each bird follows the water's edge as the tide moves it. */
export function drawSandpipers(canvas: Canvas): void {
  for (const bird of SANDPIPERS) {
    const y = bindNumber("tideLevel", 0, (bird.y - HORIZON_Y) * (SHORE.highWaterScale - 1));
    const motions = [createDartMotion(20, 14_000 * bird.scale)];
    canvas.addLayer({ pivot: bird, y, opacities: LIFE_OPACITIES, motions }, () => {
      canvas.fill(transformPath(SANDPIPER_LEGS_AND_BILL, bird), iron.shade);
      canvas.fill(transformPath(SANDPIPER_BELLY, bird), whitePaint.lit);
      canvas.fill(transformPath(SANDPIPER_BACK, bird), timber.mid);
    });
  }
}

export function drawPelicans(canvas: Canvas): void {
  if (canvas.isGlance) return;
  const crossing = createCrossingMotion(190, -130, 52_000);
  for (const pelican of PELICANS) {
    const flap = createFlapMotion(7000 * pelican.scale);
    canvas.addLayer({ opacities: LIFE_OPACITIES, motions: [crossing] }, () => {
      canvas.fill(transformPath(PELICAN_BODY + PELICAN_HEAD, pelican), rock.mid);
      canvas.fill(transformPath(PELICAN_BILL, pelican), timber.lit);
      canvas.fill(transformPath(PELICAN_CROWN, pelican), whitePaint.lit);
    });
    canvas.addLayer({ pivot: pelican, opacities: LIFE_OPACITIES, motions: [crossing, flap] }, () =>
      canvas.fill(transformPath(PELICAN_WINGS, pelican), rock.shade),
    );
  }
}
