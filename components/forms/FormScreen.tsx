import { config } from "@gluestack-ui/config";
import { GluestackUIProvider } from "@gluestack-ui/themed";
import { useLayoutEffect, useReducer, type ComponentProps } from "react";
import { Screen } from "../Screen";
import { COLORS, FONT_FAMILY } from "../theme";

// 60% opacity keeps a contrast of 3:1 against the background.
const TRACK_COLOR = `${COLORS.secondaryText}99`;

// The app has one appearance, so it replaces the tokens of gluestack's default color mode.
const FORM_CONFIG = {
  ...config,
  tokens: {
    ...config.tokens,
    fonts: { body: FONT_FAMILY },
    colors: {
      primary400: COLORS.text,
      primary500: COLORS.accent,
      primary600: COLORS.accent,
      primary700: COLORS.accent,
      primary800: COLORS.accent,
      error700: COLORS.text,
      textLight500: COLORS.secondaryText,
      textLight900: COLORS.text,
      borderLight400: COLORS.secondaryText,
      borderLight500: COLORS.text,
      backgroundLight0: COLORS.text,
      backgroundLight300: TRACK_COLOR,
      backgroundLight400: TRACK_COLOR,
      backgroundLight900: COLORS.background,
    },
  },
};

/** A `Screen` that provides the theme for the form controls. */
export function FormScreen(props: ComponentProps<typeof Screen>) {
  // gluestack queues a control's styles once, on the provider, and loses them if React discards the
  // provider's first render. The controls therefore mount after the provider, in the same frame.
  const [isProviderMounted, markProviderMounted] = useReducer(() => true, false);
  useLayoutEffect(() => markProviderMounted(), []);

  return (
    <GluestackUIProvider config={FORM_CONFIG}>
      {isProviderMounted && <Screen {...props} />}
    </GluestackUIProvider>
  );
}
