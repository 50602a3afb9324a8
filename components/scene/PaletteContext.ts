import { createContext } from "react";
import type { Palette } from "@/scenes/drawing";

/** Carries a new palette past the animated views, which are slow to re-render. */
export const PaletteContext = createContext<Palette>([]);
