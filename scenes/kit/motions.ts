// Every motion starts from the pose in which its layer is drawn, so a still scene starts smoothly.
import type { Motion, Pose } from "../drawing";

const ORBIT_SEGMENT_COUNT = 16;
const TURN_DURATION_MS = 500;

/** Eases to `pose` and back. */
export function createSwayMotion(pose: Pose, durationMs: number): Motion {
  return {
    durationMs,
    easing: "ease-in-out",
    keyframes: [{ progress: 0 }, { ...pose, progress: 0.5 }, { progress: 1 }],
  };
}

/** Follows an ellipse from its top, clockwise when `radiusX` is positive. */
export function createOrbitMotion(radiusX: number, radiusY: number, durationMs: number): Motion {
  const keyframes = Array.from({ length: ORBIT_SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / ORBIT_SEGMENT_COUNT;
    const angle = 2 * Math.PI * progress;
    return { progress, x: radiusX * Math.sin(angle), y: radiusY * (1 - Math.cos(angle)) };
  });
  return { durationMs, easing: "linear", keyframes };
}

/**
 * Travels to the offset `endX`, fades out, and fades in again at the offset `startX`.
 * The two offsets must have opposite signs.
 */
export function createCrossingMotion(startX: number, endX: number, durationMs: number): Motion {
  const wrapProgress = endX / (endX - startX);
  const remainder = 1 - wrapProgress;
  return {
    durationMs,
    easing: "linear",
    keyframes: [
      { progress: 0 },
      { progress: wrapProgress * 0.75, x: endX * 0.75 },
      { progress: wrapProgress * 0.99, x: endX * 0.99, opacity: 0 },
      { progress: wrapProgress, x: startX, opacity: 0 },
      { progress: 1 - remainder * 0.75, x: startX * 0.75 },
      { progress: 1 },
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
  const startProgress = (1 - visibleFraction) / 3;
  return {
    durationMs: periodMs,
    easing: "ease-in-out",
    keyframes: [
      { ...startPose, progress: 0, opacity: 0 },
      { ...startPose, progress: startProgress, opacity: 0 },
      { progress: startProgress + visibleFraction * 0.35 },
      { ...endPose, progress: startProgress + visibleFraction, opacity: 0 },
      { ...endPose, progress: 1, opacity: 0 },
    ],
  };
}

/** An orbit for a figure drawn facing its first direction of travel; it turns around at each end. */
export function createCircuitMotion(radiusX: number, radiusY: number, durationMs: number): Motion {
  const orbit = createOrbitMotion(radiusX, radiusY, durationMs);
  const keyframes = orbit.keyframes.flatMap((keyframe) => {
    const { progress } = keyframe;
    const getFacing = (fraction: number) => (fraction > 0.25 && fraction < 0.75 ? -1 : 1);
    const offsets = progress === 0.25 || progress === 0.75 ? [-1, 1] : [0];
    return offsets
      .map((offset) => progress + (offset * TURN_DURATION_MS) / 2 / durationMs)
      .map((fraction) => ({ ...keyframe, progress: fraction, scaleX: getFacing(fraction) }));
  });
  return { ...orbit, keyframes };
}

/** A running bird: pauses, runs to the offset `endX`, pauses, turns around and runs back. */
export function createDartMotion(endX: number, durationMs: number): Motion {
  const keyframes = [
    { progress: 0 },
    { progress: 0.2 },
    { progress: 0.28, x: endX },
    { progress: 0.55, x: endX },
    { progress: 0.56, x: endX, scaleX: -1 },
    { progress: 0.68, x: endX, scaleX: -1 },
    { progress: 0.76, scaleX: -1 },
    { progress: 0.92, scaleX: -1 },
    { progress: 0.93 },
    { progress: 1 },
  ];
  return { durationMs, easing: "ease-in-out", keyframes };
}

/** Two wingbeats, then a glide. */
export function createFlapMotion(durationMs: number): Motion {
  const downstroke = { scaleY: -0.35, scaleX: 0.92 };
  const keyframes = [
    { progress: 0 },
    { ...downstroke, progress: 0.08 },
    { progress: 0.16 },
    { ...downstroke, progress: 0.24 },
    { progress: 0.34 },
    { progress: 1 },
  ];
  return { durationMs, easing: "ease-in-out", keyframes };
}
