import type { Binding, NumberName } from "../drawing";

/** Maps the number's 0 to `valueAtZero` and its 1 to `valueAtOne`. */
export function bindNumber(name: NumberName, valueAtZero = 0, valueAtOne = 1): Binding {
  return { name, base: valueAtZero, factor: valueAtOne - valueAtZero };
}

/** An opacity that is 0 when the number is `transparentAt` and 1 when it is `opaqueAt`. */
export function bindOpacity(name: NumberName, transparentAt: number, opaqueAt: number): Binding {
  const factor = 1 / (opaqueAt - transparentAt);
  return { name, base: 0 - transparentAt * factor, factor };
}

export function bindConstant(value: number): Binding {
  return { base: value, factor: 0 };
}

/** Visible at dawn, golden hour and day, except in a storm. */
export const LIFE_OPACITIES = [bindNumber("lifeOpacity")];

/** Visible from dusk to dawn, and in dim weather. */
export const LAMP_OPACITIES = [bindNumber("lampOpacity")];

/** Visible on a clear night. */
export const NIGHT_SKY_OPACITIES = [
  bindOpacity("darkness", 0.5, 1),
  bindOpacity("skyClarity", 0.4, 1),
];
