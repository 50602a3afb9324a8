import type { Pose } from "@/scenes/drawing";

export function getPoseStyle({
  x = 0,
  y = 0,
  rotationDeg = 0,
  scaleX = 1,
  scaleY = 1,
  opacity = 1,
}: Pose) {
  return {
    opacity,
    transform: [
      { translateX: x },
      { translateY: y },
      { rotate: `${rotationDeg}deg` },
      { scaleX },
      { scaleY },
    ],
  };
}
