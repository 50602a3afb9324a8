import { useMemo, type ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { type CSSAnimationKeyframes, type CSSStyle } from "react-native-reanimated";
import type { Keyframe, Motion } from "@/scenes/drawing";
import { getPoseStyle } from "./poseStyle";

interface MotionViewProps {
  motion: Motion;
  /** Divides the duration. A negative rate plays the keyframes in reverse. */
  playbackRate?: number;
  isPlaying: boolean;
  transformOrigin?: ViewStyle["transformOrigin"];
  children: ReactNode;
}

function toAnimationKeyframes(keyframes: Keyframe[]): CSSAnimationKeyframes<ViewStyle> {
  return Object.fromEntries(
    keyframes.map((keyframe) => [
      `${(keyframe.progress * 100).toFixed(3)}%`,
      getPoseStyle(keyframe),
    ]),
  );
}

/** Plays `motion` as a CSS animation, which runs without JavaScript or React commits. */
export function MotionView({
  motion,
  playbackRate = 1,
  isPlaying,
  transformOrigin,
  children,
}: MotionViewProps) {
  const animationName = useMemo(() => toAnimationKeyframes(motion.keyframes), [motion]);
  const style: CSSStyle<ViewStyle> = {
    flex: 1,
    transformOrigin,
    animationName,
    animationDuration: motion.durationMs / Math.abs(playbackRate),
    animationDirection: playbackRate < 0 ? "reverse" : "normal",
    animationTimingFunction: motion.easing,
    animationIterationCount: "infinite",
    animationPlayState: isPlaying ? "running" : "paused",
  };
  return <Animated.View style={style}>{children}</Animated.View>;
}
