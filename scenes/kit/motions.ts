// Every motion starts from the pose in which its layer is drawn, so a still scene starts smoothly.
import type { Keyframe, Motion } from "../drawing";

export type Pose = Omit<Keyframe, "at">;

const ORBIT_SEGMENT_COUNT = 16;
const TURN_DURATION_MS = 500;

/** Eases to `pose` and back. */
export function createSwayMotion(pose: Pose, durationMs: number): Motion {
  return {
    durationMs,
    easing: "ease-in-out",
    keyframes: [{ at: 0 }, { ...pose, at: 0.5 }, { at: 1 }],
  };
}

/** Follows an ellipse from its top, clockwise when `radiusX` is positive. */
export function createOrbitMotion(radiusX: number, radiusY: number, durationMs: number): Motion {
  const keyframes = Array.from({ length: ORBIT_SEGMENT_COUNT + 1 }, (_, index) => {
    const at = index / ORBIT_SEGMENT_COUNT;
    const angle = 2 * Math.PI * at;
    return { at, x: radiusX * Math.sin(angle), y: radiusY * (1 - Math.cos(angle)) };
  });
  return { durationMs, easing: "linear", keyframes };
}

/**
 * Travels to the offset `endX`, fades out, and fades in again at the offset `startX`.
 * The two offsets must have opposite signs.
 */
export function createCrossingMotion(startX: number, endX: number, durationMs: number): Motion {
  const wrapAt = endX / (endX - startX);
  const remainder = 1 - wrapAt;
  return {
    durationMs,
    easing: "linear",
    keyframes: [
      { at: 0 },
      { at: wrapAt * 0.75, x: endX * 0.75 },
      { at: wrapAt * 0.99, x: endX * 0.99, opacity: 0 },
      { at: wrapAt, x: startX, opacity: 0 },
      { at: 1 - remainder * 0.75, x: startX * 0.75 },
      { at: 1 },
    ],
  };
}

/** For an `isTransient` layer: grows from `startPose`, then fades toward `endPose`, once a period. */
export function createAppearanceMotion(
  startPose: Pose,
  endPose: Pose,
  visibleMs: number,
  periodMs: number,
): Motion {
  const visibleFraction = visibleMs / periodMs;
  const startAt = (1 - visibleFraction) / 3;
  return {
    durationMs: periodMs,
    easing: "ease-in-out",
    keyframes: [
      { ...startPose, at: 0, opacity: 0 },
      { ...startPose, at: startAt, opacity: 0 },
      { at: startAt + visibleFraction * 0.35 },
      { ...endPose, at: startAt + visibleFraction, opacity: 0 },
      { ...endPose, at: 1, opacity: 0 },
    ],
  };
}

/** An orbit for a figure drawn facing its first direction of travel; it turns around at each end. */
export function createCircuitMotion(radiusX: number, radiusY: number, durationMs: number): Motion {
  const orbit = createOrbitMotion(radiusX, radiusY, durationMs);
  const keyframes = orbit.keyframes.flatMap((keyframe) => {
    const { at } = keyframe;
    const getFacing = (fraction: number) => (fraction > 0.25 && fraction < 0.75 ? -1 : 1);
    const offsets = at === 0.25 || at === 0.75 ? [-1, 1] : [0];
    return offsets
      .map((offset) => at + (offset * TURN_DURATION_MS) / 2 / durationMs)
      .map((fraction) => ({ ...keyframe, at: fraction, scaleX: getFacing(fraction) }));
  });
  return { ...orbit, keyframes };
}

/** A running bird: pauses, runs to the offset `endX`, pauses, turns around and runs back. */
export function createDartMotion(endX: number, durationMs: number): Motion {
  const keyframes = [
    { at: 0 },
    { at: 0.2 },
    { at: 0.28, x: endX },
    { at: 0.55, x: endX },
    { at: 0.56, x: endX, scaleX: -1 },
    { at: 0.68, x: endX, scaleX: -1 },
    { at: 0.76, scaleX: -1 },
    { at: 0.92, scaleX: -1 },
    { at: 0.93 },
    { at: 1 },
  ];
  return { durationMs, easing: "ease-in-out", keyframes };
}

/** Two wingbeats, then a glide. */
export function createFlapMotion(durationMs: number): Motion {
  const downstroke = { scaleY: -0.35, scaleX: 0.92 };
  const keyframes = [
    { at: 0 },
    { ...downstroke, at: 0.08 },
    { at: 0.16 },
    { ...downstroke, at: 0.24 },
    { at: 0.34 },
    { at: 1 },
  ];
  return { durationMs, easing: "ease-in-out", keyframes };
}
