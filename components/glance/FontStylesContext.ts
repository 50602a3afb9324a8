import { createContext } from "react";
import type { TextStyle } from "react-native";
import type { TextNode } from "@/glance/layout";

export type FontStyles = Record<TextNode["weight"], TextStyle>;

/** The watch and the widgets use the system font. */
export const FontStylesContext = createContext<FontStyles>({
  light: { fontWeight: "300" },
  regular: { fontWeight: "400" },
  medium: { fontWeight: "500" },
  semibold: { fontWeight: "600" },
});
