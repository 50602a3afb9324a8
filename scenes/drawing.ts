// The plain-data picture that the phone, wallpapers, watch and widgets render. Geometry is
// constant; time enters only through a `Palette` and the `SceneNumbers`.

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** An index into a `Palette`. */
export type Slot = number;

/** "#rrggbb" colors by slot. One palette serves every crop of its landscape. */
export type Palette = string[];

/** Values that vary continuously, so that a reader may interpolate between samples. */
export interface PositionNumbers {
  /** 0 at the lowest tide, 1 at the highest. */
  tideLevel: number;
  /** 0 at the left end of the sky, 1 at the right, for an observer who faces the equator. */
  sunX: number;
  /** -1 at the nadir, 0 on the horizon, 1 at the zenith. */
  sunY: number;
  moonX: number;
  moonY: number;
  /** Lit fraction of the disc, 0–1. */
  moonIllumination: number;
  /** Direction of the lit limb, clockwise from up. Wraps at 360. */
  moonLimbAngleDeg: number;
  /** Direction of the moon's north, clockwise from up. Wraps at 360. */
  moonNorthAngleDeg: number;
}

/** Values that depend only on the weather. All are 0–1, except `windSlant`. */
export interface WeatherNumbers {
  /** Visibility of the sun, the moon and the stars. */
  skyClarity: number;
  cloudCover: number;
  rainIntensity: number;
  snowIntensity: number;
  fogDensity: number;
  lightningOpacity: number;
  /** -1 for a gale toward the left, 1 for a gale toward the right. */
  windSlant: number;
}

/** Values that depend only on the sun's elevation and the condition. All are 0–1. */
export interface LightNumbers {
  /** 0 in daylight, 1 at night. */
  darkness: number;
  lampOpacity: number;
  lifeOpacity: number;
  /** Opacity of the dark gradient that keeps white text legible over land. */
  scrimOpacity: number;
  /** Opacity of the sky gradient that keeps white text legible over rain and snow. */
  precipitationScrimOpacity: number;
}

export type SceneNumbers = PositionNumbers & WeatherNumbers & LightNumbers;
export type NumberName = keyof SceneNumbers;

/** Evaluates to `base + factor * numbers[name]`, or to `base` when `name` is absent. */
export interface Binding {
  base: number;
  factor: number;
  name?: NumberName;
}

export interface GradientStop {
  /** 0–1, ascending. */
  offset: number;
  slot: Slot;
  opacity: number;
}

/** Gradient coordinates are in the same space as the shape's path. End stops extend outward. */
export type Paint =
  | { type: "solid"; slot: Slot; opacity: number }
  | { type: "linear"; x1: number; y1: number; x2: number; y2: number; stops: GradientStop[] }
  | { type: "radial"; cx: number; cy: number; radius: number; stops: GradientStop[] };

export interface Shape {
  /**
   * Absolute M, L, Q and Z commands, filled by the nonzero rule. Every command has its letter,
   * and single spaces separate its numbers: "M0 0L4.5 -2Q6 1 3 4Z".
   */
  path: string;
  paint: Paint;
}

/** A transform about the layer's origin. An absent field has its identity value. */
export interface Pose {
  x?: number;
  y?: number;
  rotationDeg?: number;
  scaleX?: number;
  scaleY?: number;
  opacity?: number;
}

export interface Keyframe extends Pose {
  /** Fraction of the duration, 0–1, ascending. */
  progress: number;
}

/** An endless animation. Only the phone plays it; a still renderer ignores it. */
export interface Motion {
  durationMs: number;
  easing: "linear" | "ease-in-out";
  /** The keyframe at 0 is the identity, unless the layer `isTransient`. */
  keyframes: Keyframe[];
  /** The wind sets the speed, and a wind toward the left reverses the keyframes. */
  isWindDriven?: boolean;
}

/** Scrolls a periodic pattern along the layer's y axis, endlessly. Only the phone plays it. */
export interface Fall {
  /** One period of the pattern. */
  distance: number;
  durationMs: number;
}

/** Shapes under one transform: `translate(x, y) rotate(rotationDeg) scale(scaleX, scaleY)`. */
export interface Layer {
  shapes: Shape[];
  /** Encloses the shapes, before the transform. */
  bounds: Rect;
  x?: Binding;
  y?: Binding;
  /** Clockwise. */
  rotationDeg?: Binding;
  scaleX?: Binding;
  scaleY?: Binding;
  /** Each is clamped to 0–1. Their product multiplies the opacity of every shape. */
  opacities?: Binding[];
  /** When present, only the shape at this index (rounded, clamped) is drawn: the moon's phase. */
  shapeIndex?: Binding;
  /** Nested animations, outermost first. */
  motions?: Motion[];
  fall?: Fall;
  /** Visible only during its animation, as lightning is. Absent from "glance" drawings. */
  isTransient?: boolean;
}

/** Layers from back to front, in points from the top left. The renderer clips to the size. */
export interface Drawing {
  width: number;
  height: number;
  layers: Layer[];
}

export interface Frame {
  width: number;
  height: number;
  /** "glance" (watch, widgets) omits motion and detail below one pixel. */
  detail: "full" | "glance";
  /** Where white text will lie. The composition avoids this area and darkens it to 4.5:1. */
  textRegion?: Rect;
}
