import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { smoothOutline } from "@/scenes/kit/edges";
import { createGrass, type Tuft } from "@/scenes/kit/grass";
import { parseOutline, parseOutlines, transformOutline } from "@/scenes/kit/outline";
import {
  createFadeStops,
  createLinearGradient,
  createSolid,
  createVerticalGradient,
} from "@/scenes/kit/paint";
import { createStroke } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { ice, snow, timber } = MATERIALS;

const POND = `M918 848 960 838 1004 836 972 826 1030 818 1100 817 1140 824 1200 818 1300 824 1270 834 1380 840 1350 858 1270 862
  1290 876 1210 890 1130 896 1084 884 1020 890 968 880 1000 868 936 862`;
const BLOWN_SNOW = `M940 853Q990 843 1060 846Q1000 849 940 853 M1000 880Q1050 872 1110 882Q1050 878 1000 880
  M1170 836Q1230 828 1290 838Q1230 834 1170 836 M1210 866Q1260 850 1340 848Q1270 856 1210 866`;
const SKATE_MARKS = `M1010 860Q1020 848 1090 848Q1170 850 1168 864Q1160 878 1100 876Q1040 872 1056 862Q1076 856 1106 857
  M1130 886Q1210 880 1222 858Q1226 844 1170 840`;

// The blurred reflections of the nearest houses and of their windows.
const MIRRORED_HOUSES =
  "M1026 821 1100 820 1106 850 1088 874 1044 874 1020 850 M1114 821 1142 822 1128 872 M1148 822 1200 820 1204 842 1160 860 1144 842 M1208 820 1250 822 1228 880";
const MIRRORED_WINDOWS =
  "M1034 821 1055 820 1053 876 1036 876 M1068 820 1076 820 1075 866 1069 866 M1090 820 1098 820 1097 866 1091 866 M1152 823 1167 822 1165 870 1154 870";

/** Diagonal bands of frost, from left to right. */
const SHEEN_OPACITIES = [0.4, 0.3, 0.62, 0.26, 0.22, 0.52, 0.26, 0.4];

const REEDS: Tuft[] = [
  { x: 938, y: 864, height: 26, bladeCount: 5 },
  { x: 953, y: 868, height: 16, bladeCount: 4 },
  { x: 1350, y: 860, height: 28, bladeCount: 7 },
];

export function drawPond(canvas: Canvas): void {
  const pond = smoothOutline(parseOutline(POND));
  canvas.fill(transformOutline(pond, { x: -1, y: -3 }), snow.shade);
  canvas.fill(
    pond,
    createVerticalGradient(796, 900, [SLOTS.skyLower, SLOTS.waterMiddle, SLOTS.skyUpper]),
  );
  canvas.fill(
    pond,
    createLinearGradient(
      { x: 1040, y: 750 },
      { x: 1230, y: 960 },
      createFadeStops(SLOTS.foam, SHEEN_OPACITIES),
    ),
  );
  canvas.fill(
    parseOutlines(MIRRORED_HOUSES),
    createVerticalGradient(818, 872, createFadeStops(ice.shade, [0.4, 0])),
  );
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () =>
    canvas.fill(
      parseOutlines(MIRRORED_WINDOWS),
      createVerticalGradient(818, 868, createFadeStops(SLOTS.lamp, [0.2, 0.5, 0.2, 0])),
    ),
  );
  canvas.fill(
    [
      ...parseOutlines(BLOWN_SNOW),
      ...parseOutlines(SKATE_MARKS).map((mark) => createStroke(mark, 0.5, 1.3)),
    ],
    createSolid(SLOTS.foam, 0.7),
  );
  if (!canvas.isGlance) canvas.fill(createGrass(canvas, REEDS), timber.shade);
}
