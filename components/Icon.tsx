import type { IconifyIcon } from "@iconify/types";
import { memo } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { COLORS } from "./theme";

/** One icon module of `@iconify-icons/ic` (Material Icons) or `@iconify-icons/wi` (Weather Icons). */
export type IconSource = IconifyIcon;

interface IconProps {
  source: IconSource;
  size: number;
  color?: keyof typeof COLORS;
}

/** A decorative icon. Its parent carries the accessibility label. */
export const Icon = memo(function Icon({ source, size, color = "text" }: IconProps) {
  const xml = `<svg viewBox="0 0 ${source.width} ${source.height}">${source.body}</svg>`;
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={size} height={size} color={COLORS[color]} />
    </View>
  );
});
