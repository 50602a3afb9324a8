import { clamp, lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Material } from "../materials";
import { joinLines } from "./edges";
import type { Outline, Point } from "./outline";
import { createRandom } from "./random";

/** A boulder, a sea stack or a buttress. (x, y) is the center of its base. */
export interface Rock extends Point {
  width: number;
  height: number;
  /** Width of the top relative to the base: 0.1 for a spire, 0.8 for a block. Default 0.3. */
  topWidth?: number;
  /** Offset of the top relative to `width`. */
  lean?: number;
}

interface RockFaces {
  silhouette: Outline;
  left: Outline;
  right: Outline;
}

function createRockFaces({ x, y, width, height, topWidth = 0.3, lean = 0 }: Rock): RockFaces {
  const random = createRandom(x + y);
  const rowCount = clamp(Math.round(height / 8), 3, 12);
  // A low rock has rounded shoulders; a tall one tapers evenly.
  const profileExponent = clamp((height / width) * 0.7, 0.45, 0.8);
  const leftEdge: Point[] = [];
  const leftCrease: Point[] = [];
  const rightCrease: Point[] = [];
  const rightEdge: Point[] = [];
  for (let row = 0; row <= rowCount; row++) {
    const fraction = row / rowCount;
    const rowWidth = width * lerp(topWidth, 1, fraction ** profileExponent);
    const centerX = x + lean * width * (1 - fraction);
    const createPoint = (across: number, rise: number) => ({
      x: centerX + rowWidth * across,
      y: row === rowCount ? y : y - (height * (rowCount - row + rise)) / rowCount,
    });
    leftEdge.push(createPoint(random(-0.58, -0.42), random(-0.65, 0.1)));
    leftCrease.push(createPoint(random(-0.24, -0.02), random(-0.2, 0.2)));
    rightCrease.push(createPoint(random(0.06, 0.28), random(-0.3, 0.1)));
    rightEdge.push(createPoint(random(0.42, 0.58), random(-0.75, 0)));
  }
  const summit = [...rightCrease.slice(0, 1), ...leftCrease.slice(0, 1)];
  return {
    silhouette: joinLines(leftEdge, rightEdge).concat(summit),
    left: joinLines(leftEdge, leftCrease),
    right: joinLines(rightCrease, rightEdge),
  };
}

/** Draws three shapes. Rocks that overlap belong in separate calls. */
export function drawRocks(canvas: Canvas, rocks: Rock[], material: Material): void {
  const faces = rocks.filter((rock) => canvas.isInView(rock.x, rock.width)).map(createRockFaces);
  canvas.fill(
    faces.map((face) => face.silhouette),
    material.mid,
  );
  canvas.fill(
    faces.map((face) => face.left),
    material.left,
  );
  canvas.fill(
    faces.map((face) => face.right),
    material.right,
  );
}
