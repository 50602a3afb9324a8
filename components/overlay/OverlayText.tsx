import { AppText, type AppTextProps } from "../AppText";
import { MAX_OVERLAY_FONT_SCALE } from "./textScale";

export function OverlayText(props: AppTextProps) {
  return <AppText variant="label" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} {...props} />;
}
