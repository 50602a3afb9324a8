import { useState } from "react";
import { Image, Linking, StyleSheet } from "react-native";
import type { Attribution } from "@/almanac/weather/report";
import { AppPressable } from "./AppPressable";
import { AppText, type AppTextProps } from "./AppText";

interface AttributionLinkProps extends Pick<AppTextProps, "color"> {
  attribution: Attribution;
}

/** The provider's mark, linked to its legal page. Its name shows when the mark cannot load. */
export function AttributionLink({ attribution, color = "secondaryText" }: AttributionLinkProps) {
  const { serviceName, legalUrl, logoUrl } = attribution;
  const [hasLogoFailed, setHasLogoFailed] = useState(false);
  const isLogoShown = logoUrl !== null && !hasLogoFailed;

  return (
    <AppPressable
      role="link"
      aria-label={`${serviceName} · Sources`}
      onPress={() => void Linking.openURL(legalUrl)}
      style={styles.link}
    >
      {isLogoShown && (
        <Image
          source={{ uri: logoUrl }}
          resizeMode="contain"
          onError={() => setHasLogoFailed(true)}
          style={styles.logo}
        />
      )}
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {isLogoShown ? " · Sources" : `${serviceName} · Sources`}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start" },
  logo: { width: 68, height: 13 },
});
