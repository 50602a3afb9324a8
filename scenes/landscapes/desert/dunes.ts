import type { Canvas } from "@/scenes/canvas";
import { closeLine } from "@/scenes/kit/edges";
import {
  getBox,
  parseOutline,
  parseOutlines,
  transformPath,
  type Outline,
} from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import type { Material } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { farDune, dune, slipFace } = MATERIALS;

interface DuneField {
  /** The skyline from left to right, as a path. */
  crest: string;
  /** The steep side of each dune, from its summit down its winding brink. */
  slipFaces: string;
  baseY: number;
  sand: Material;
}

const RIPPLE = "M-60 4Q-30-4 0 0Q28 3 56-5Q30 5.4 0 2Q-30-2-60 4";
const RIPPLE_PATCHES = [
  { x: 250, y: 812 },
  { x: 1000, y: 796 },
  { x: 1660, y: 812 },
];

const DUNE_FIELDS: DuneField[] = [
  {
    crest: `M0 752Q60 750 120 738Q240 776 400 782Q540 772 640 740Q700 756 740 756Q770 754 792 746Q880 784 1060 790Q1180 776 1290 748Q1380 776 1520 780
      Q1760 790 1900 746Q1950 760 2000 764`,
    slipFaces: `M120 738Q240 776 400 782Q300 810 90 816Q180 790 140 768Q112 752 120 738 M640 740Q700 756 740 756Q720 790 560 816Q690 778 650 762Q634 752 640 740
      M792 746Q880 784 1060 790L790 826Q846 796 808 774Q786 760 792 746 M1290 748Q1380 776 1520 780Q1440 812 1270 822Q1350 796 1312 776Q1288 762 1290 748
      M1900 746Q1950 760 2000 764L2000 830 1880 830Q1940 790 1910 770Q1894 758 1900 746`,
    baseY: 850,
    sand: farDune,
  },
  {
    crest: `M0 816Q160 816 300 786Q440 826 660 832Q800 830 900 804Q990 782 1052 752Q1140 800 1260 816Q1360 828 1480 818Q1640 806 1760 760Q1860 812 2000 826`,
    slipFaces: `M300 786Q440 826 660 832Q600 880 420 910Q480 868 380 836Q300 812 300 786
      M1052 752Q1140 800 1260 816Q1360 828 1440 821Q1340 890 960 900Q1130 854 1084 820Q1022 786 1052 752
      M1760 760Q1860 812 2000 826L2000 910 1600 910Q1760 860 1748 822Q1738 790 1760 760`,
    baseY: 940,
    sand: dune,
  },
];

/** Wind ripples cross the gentle side of each near dune. */
function createWindRipples(): Outline[] {
  const random = createRandom("ripples");
  return RIPPLE_PATCHES.flatMap(({ x, y }) =>
    scatterPositions(random, 0, 1, 9).flatMap((fraction) =>
      transformPath(RIPPLE, {
        x: x + random(-1, 1) * (14 + fraction * 50),
        y: y + fraction * 58,
        scale: 0.45 + fraction * random(0.4, 0.8),
      }),
    ),
  );
}

export function drawDunes(canvas: Canvas): void {
  for (const { crest, slipFaces, baseY, sand } of DUNE_FIELDS) {
    const skyline = parseOutline(crest);
    const { top } = getBox(skyline);
    canvas.fill(
      closeLine(skyline, baseY),
      createVerticalGradient(top + 20, baseY + 30, [sand.lit, slipFace.lit]),
    );
    canvas.fill(
      parseOutlines(slipFaces),
      createVerticalGradient(top, baseY - 20, [
        slipFace.shade,
        slipFace.mid,
        { slot: slipFace.mid, opacity: 0.2 },
      ]),
    );
  }
  if (!canvas.isGlance) canvas.fill(createWindRipples(), createSolid(slipFace.mid, 0.35));
}
