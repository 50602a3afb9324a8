import { useState } from "react";
import { Image, Linking, StyleSheet } from "react-native";
import type { Attribution } from "@/almanac/weather/report";
import { AppPressable } from "./AppPressable";
import { AppText, type AppTextProps } from "./AppText";
import { SPACING } from "./theme";

interface AttributionLinkProps extends Pick<AppTextProps, "color"> {
  attribution: Attribution;
  /** Puts the mark above "Sources", aligned right, for a narrow slot. */
  isStacked?: boolean;
}

/** The provider's mark, linked to its legal page. Its name shows when the mark cannot load. */
export function AttributionLink({
  attribution: { serviceName, legalUrl, logoUrl },
  color = "secondaryText",
  isStacked = false,
}: AttributionLinkProps) {
  const [hasLogoFailed, setHasLogoFailed] = useState(false);
  const textProps = { variant: "caption", color, maxFontSizeMultiplier: 1.2 } as const;

  return (
    <AppPressable
      role="link"
      aria-label={`${serviceName} Sources`}
      onPress={() => void Linking.openURL(legalUrl)}
      style={isStacked ? styles.stacked : styles.inline}
    >
      {logoUrl !== null && !hasLogoFailed ? (
        <Image
          source={{ uri: logoUrl }}
          resizeMode="contain"
          onError={() => setHasLogoFailed(true)}
          style={styles.logo}
        />
      ) : (
        <AppText {...textProps}>{serviceName}</AppText>
      )}
      <AppText {...textProps} style={styles.sources}>
        Sources
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start", gap: SPACING.sm },
  stacked: { alignItems: "flex-end" },
  logo: { width: 68, height: 13 },
  sources: { textDecorationLine: "underline" },
});
