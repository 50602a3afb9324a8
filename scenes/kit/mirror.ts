import type { Canvas } from "../canvas";
import type { Paint, Slot } from "../drawing";
import { reflectOutline, toOutlineList } from "./outline";

/** Returns a canvas that draws upside down below `waterY`. It does not mirror layer options. */
export function createMirrorCanvas(canvas: Canvas, waterY: number, heightFactor = 1): Canvas {
  const reflectY = (y: number) => waterY + (waterY - y) * heightFactor;

  function reflectPaint(paint: Paint | Slot): Paint | Slot {
    if (typeof paint === "number" || paint.type === "solid") return paint;
    if (paint.type === "radial") return { ...paint, cy: reflectY(paint.cy) };
    return { ...paint, y1: reflectY(paint.y1), y2: reflectY(paint.y2) };
  }

  return {
    ...canvas,
    // A reflection needs no fine detail.
    isGlance: true,
    fill(outlines, paint) {
      canvas.fill(
        toOutlineList(outlines).map((outline) => reflectOutline(outline, waterY, heightFactor)),
        reflectPaint(paint),
      );
    },
  };
}
