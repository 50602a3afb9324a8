/**
 * The app icon as SVG fragments: a lighthouse at sunset over an ebbing tide.
 * The visible square is 0 to 1024. Shapes extend 256 units past it, for Android's adaptive icon.
 */

const HORIZON_Y = 640;
const SUN = { x: 338, y: 596, radius: 158 };
const LANTERN = { x: 690, y: 268 };

type GradientStop = [offset: number, color: string, opacity?: number];
type Line = [x1: number, y1: number, x2: number, y2: number];

function drawStops(stops: GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join("");
}

function defineLinearGradient(id: string, [x1, y1, x2, y2]: Line, stops: GradientStop[]): string {
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse"
    x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${drawStops(stops)}</linearGradient>`;
}

function drawGlow(id: string, center: { x: number; y: number }, radius: number, color: string) {
  const stops = drawStops([
    [0, color, 0.9],
    [0.35, color, 0.36],
    [0.7, color, 0.08],
    [1, color, 0],
  ]);
  return `<radialGradient id="${id}">${stops}</radialGradient>
    <circle cx="${center.x}" cy="${center.y}" r="${radius}" fill="url(#${id})"/>`;
}

function drawPath(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" opacity="${opacity}"/>`;
}

function drawSky(): string {
  const stars = [
    [168, 150, 5],
    [322, 84, 3.5],
    [472, 138, 4.5],
    [596, 66, 3],
    [846, 118, 5],
    [934, 222, 3.5],
  ];
  return [
    defineLinearGradient(
      "sky",
      [0, 0, 0, HORIZON_Y],
      [
        [0, "#151a4a"],
        [0.34, "#453878"],
        [0.7, "#c85a78"],
        [1, "#ffa05c"],
      ],
    ),
    drawPath("M-256 -256H1280V700H-256Z", "url(#sky)"),
    ...stars.map(([x, y, r]) => `<circle cx="${x}" cy="${y}" r="${r}" fill="#d9d6f5"/>`),
    drawGlow("sunGlow", SUN, 470, "#ffb56b"),
    defineLinearGradient(
      "sun",
      [0, SUN.y - SUN.radius, 0, HORIZON_Y],
      [
        [0, "#fffbe8"],
        [1, "#ffdf96"],
      ],
    ),
    `<circle cx="${SUN.x}" cy="${SUN.y}" r="${SUN.radius}" fill="url(#sun)"/>`,
  ].join("");
}

function drawSunReflection(): string {
  const streaks = [
    { offsetX: 0, y: 660, halfWidth: 170 },
    { offsetX: -22, y: 692, halfWidth: 132 },
    { offsetX: 20, y: 724, halfWidth: 104 },
    { offsetX: -14, y: 756, halfWidth: 74 },
    { offsetX: 10, y: 787, halfWidth: 44 },
  ];
  return streaks
    .map(({ offsetX, y, halfWidth }, index) =>
      drawPath(
        `M${SUN.x + offsetX - halfWidth} ${y}q${halfWidth} -15 ${2 * halfWidth} 0` +
          `q${-halfWidth} 17 ${-2 * halfWidth} 0Z`,
        "#ffe2a0",
        1 - index * 0.1,
      ),
    )
    .join("");
}

function drawSea(): string {
  return [
    defineLinearGradient(
      "sea",
      [0, HORIZON_Y, 0, 900],
      [
        [0, "#b45f7c"],
        [0.35, "#5e447f"],
        [1, "#2b3170"],
      ],
    ),
    drawPath(`M-256 ${HORIZON_Y}H1280V1280H-256Z`, "url(#sea)"),
    drawSunReflection(),
  ].join("");
}

function drawLighthouse(): string {
  const tower = "M-38 50H38L60 330H-60Z";
  const parts = [
    defineLinearGradient(
      "beam",
      [0, 0, -760, 0],
      [
        [0, "#ffe9b0", 0.7],
        [0.45, "#ffd9a8", 0.2],
        [1, "#ffd9a8", 0],
      ],
    ),
    drawPath("M0 -12L-760 -104V84L0 12Z", "url(#beam)"),
    drawGlow("lanternGlow", { x: 0, y: 0 }, 150, "#ffd98a"),
    drawPath(tower, "#ffe6d2"),
    drawPath("M-42.3 105H42.3L46.8 162H-46.8ZM-51.3 219H51.3L55.8 276H-55.8Z", "#dd4440"),
    drawPath("M8 50H38L60 330H14Z", "#2e2566", 0.46),
    drawPath("M-29 -28H29V34H-29Z", "#fff3c2"),
    drawPath("M-33 -28h7v62h-7ZM26 -28h7v62h-7Z", "#1e1a48"),
    drawPath("M-58 32H58V44L42 60H-42L-58 44Z", "#1e1a48"),
    drawPath("M-44 -26Q-36 -62 -4 -72V-92a4 4 0 0 1 8 0V-72Q36 -62 44 -26Z", "#c23a40"),
    drawPath("M4 -72Q36 -62 44 -26H10Z", "#2e2566", 0.46),
  ];
  return `<g transform="translate(${LANTERN.x} ${LANTERN.y})">${parts.join("")}</g>`;
}

function drawFir(x: number, baseY: number, height: number): string {
  const halfOutline = "M0 -100L7 -78L3 -79L13 -57L7 -59L19 -35L11 -38L25 -10L3 -14V8H0Z";
  const litHalf = `<g transform="translate(0.3 0) scale(-0.94 1)">${drawPath(halfOutline, "#2f4056")}</g>`;
  return `<g transform="translate(${x} ${baseY}) scale(${height / 100})">
    ${litHalf}${drawPath(halfOutline, "#1a2143")}</g>`;
}

function drawHeadland(): string {
  return [
    defineLinearGradient(
      "litRock",
      [540, 620, 900, 900],
      [
        [0, "#e07a62"],
        [0.4, "#8a4464"],
        [1, "#35295a"],
      ],
    ),
    defineLinearGradient(
      "grass",
      [572, 0, 900, 0],
      [
        [0, "#7d7a52"],
        [0.4, "#33505a"],
        [1, "#1d2c4a"],
      ],
    ),
    drawFir(862, 556, 104),
    drawFir(1004, 546, 150),
    drawFir(932, 552, 184),
    drawPath("M584 602L566 660L548 682L538 748L510 780L494 842L462 900V960H1280V570Z", "#27204f"),
    drawPath(
      "M584 602L566 660L548 682L538 748L510 780L494 842L462 900H520L566 800L598 764L610 690L646 604Z" +
        "M684 606L662 700L666 748L618 880L700 778L708 716L764 604Z" +
        "M822 596L812 668L820 720L796 830L848 736L846 680L884 594Z" +
        "M950 590L944 680L930 770L970 690L988 588Z",
      "url(#litRock)",
    ),
    drawPath(
      "M574 612Q600 576 690 572Q860 552 1024 544L1280 534V590L1024 594L962 606L930 598L868 612" +
        "L806 604L748 620L690 612L640 624Z",
      "url(#grass)",
    ),
  ].join("");
}

/** Two swells in the shape of a tide graph. Each crest is the gap between two curves. */
function drawWaves(): string {
  const closure = "V1280H-256Z";
  return [
    defineLinearGradient(
      "crest",
      [0, 0, 1024, 0],
      [
        [0, "#b9b4ee"],
        [0.33, "#ffdcae"],
        [0.7, "#9fd8ff"],
        [1, "#6cc4f5"],
      ],
    ),
    defineLinearGradient(
      "farSwell",
      [0, 780, 0, 980],
      [
        [0, "#3f7fc4"],
        [1, "#27448f"],
      ],
    ),
    defineLinearGradient(
      "nearSwell",
      [0, 890, 0, 1040],
      [
        [0, "#223f8a"],
        [1, "#141c52"],
      ],
    ),
    drawPath(`M-256 860C-40 690 150 846 400 852S820 690 1280 850${closure}`, "url(#crest)"),
    drawPath(`M-256 862C-40 690 150 868 400 874S820 696 1280 852${closure}`, "url(#farSwell)"),
    drawPath(
      `M-256 990C0 990 60 884 250 916S620 1000 800 930S1100 860 1280 900${closure}`,
      "#5aa2e4",
    ),
    drawPath(
      `M-256 992C0 992 60 902 250 926S620 1002 800 940S1100 876 1280 902${closure}`,
      "url(#nearSwell)",
    ),
  ].join("");
}

export function drawBackground(): string {
  return drawSky() + drawSea();
}

export function drawForeground(): string {
  return drawLighthouse() + drawHeadland() + drawWaves();
}

/** The single-color mark for Android's themed icons: the setting sun over two tide curves. */
export function drawMonochromeMark(): string {
  const drawCurve = (y: number) =>
    `<path d="M212 ${y}q75 -56 150 0t150 0t150 0t150 0" fill="none" stroke="#fff"
      stroke-width="52" stroke-linecap="round"/>`;
  return drawPath("M302 490a210 210 0 0 1 420 0Z", "#fff") + drawCurve(596) + drawCurve(722);
}
