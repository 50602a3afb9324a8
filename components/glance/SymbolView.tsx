import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import type { SymbolNode } from "@/glance/layout";
import type { SymbolName } from "@/glance/symbols";
import { SYMBOL_ICONS } from "./symbolIcons";

// The box of a typical SF Symbol, as multiples of its font size.
const WIDTH_RATIO = 1.3;
const HEIGHT_RATIO = 1.15;

// In both icon sets this many view box units match one em, whatever margin the set adds.
const ICON_UNITS_PER_EM = 18.5;

export function SymbolView({ symbol, size, color }: Pick<SymbolNode, "symbol" | "size" | "color">) {
  const { body, width = 24 } = SYMBOL_ICONS[symbol as SymbolName];
  const iconSize = (size * width) / ICON_UNITS_PER_EM;
  return (
    <View
      aria-hidden
      style={[styles.box, { width: size * WIDTH_RATIO, height: size * HEIGHT_RATIO }]}
    >
      <View>
        <SvgXml
          xml={`<svg viewBox="0 0 ${width} ${width}">${body}</svg>`}
          width={iconSize}
          height={iconSize}
          color={color}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
});
