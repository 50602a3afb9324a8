// Serializes drawings as SVG markup, for rendering without React.
import type { Drawing, Paint, Palette, SceneNumbers } from "@/scenes/drawing";
import { getLayerState, getTransformMatrix } from "@/scenes/layerState";

function formatGradient(
  paint: Exclude<Paint, { type: "solid" }>,
  palette: Palette,
  id: string,
): string {
  const stops = paint.stops.map(
    ({ offset, slot, opacity }) =>
      `<stop offset="${offset}" stop-color="${palette[slot]}" stop-opacity="${opacity}"/>`,
  );
  const geometry =
    paint.type === "linear"
      ? `x1="${paint.x1}" y1="${paint.y1}" x2="${paint.x2}" y2="${paint.y2}"`
      : `cx="${paint.cx}" cy="${paint.cy}" r="${paint.radius}"`;
  const tag = `${paint.type}Gradient`;
  return `<${tag} id="${id}" gradientUnits="userSpaceOnUse" ${geometry}>${stops.join("")}</${tag}>`;
}

/** `idPrefix` must be unique among the drawings of one document. */
export function formatDrawingSvg(
  drawing: Drawing,
  palette: Palette,
  numbers: Partial<SceneNumbers>,
  idPrefix = "paint",
): string {
  const groups = drawing.layers.map((layer, layerIndex) => {
    const state = getLayerState(layer, numbers);
    if (state.opacity === 0 || layer.isTransient) return "";
    const paths = state.shapes.map(({ path, paint }, shapeIndex) => {
      if (paint.type === "solid") {
        return `<path d="${path}" fill="${palette[paint.slot]}" fill-opacity="${paint.opacity * state.opacity}"/>`;
      }
      const id = `${idPrefix}-${layerIndex}-${shapeIndex}`;
      return `${formatGradient(paint, palette, id)}<path d="${path}" fill="url(#${id})" fill-opacity="${state.opacity}"/>`;
    });
    return `<g transform="matrix(${getTransformMatrix(state).join(" ")})">${paths.join("")}</g>`;
  });
  const { width, height } = drawing;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${groups.join("")}</svg>`;
}
