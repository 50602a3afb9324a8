// OKLab conversion (Björn Ottosson, 2020). A color library would add about 200 modules to the
// first paint; the unit tests compare these functions with one.
import { clamp, lerp } from "@/utils/math";

/** Gamma-encoded sRGB channels, 0–1. */
export interface Rgb {
  r: number;
  g: number;
  b: number;
}

export interface Oklab {
  l: number;
  a: number;
  b: number;
}

function decodeGamma(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function encodeGamma(channel: number): number {
  const encoded = channel <= 0.0031308 ? channel * 12.92 : 1.055 * channel ** (1 / 2.4) - 0.055;
  return clamp(encoded, 0, 1);
}

/** Parses "#rrggbb". */
export function parseHex(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return { r: (value >> 16) / 255, g: ((value >> 8) & 255) / 255, b: (value & 255) / 255 };
}

export function formatHex({ r, g, b }: Rgb): string {
  const value = (Math.round(r * 255) << 16) | (Math.round(g * 255) << 8) | Math.round(b * 255);
  return `#${value.toString(16).padStart(6, "0")}`;
}

export function toOklab(color: Rgb): Oklab {
  const r = decodeGamma(color.r);
  const g = decodeGamma(color.g);
  const b = decodeGamma(color.b);
  const long = Math.cbrt(0.4122214708 * r + 0.5363325363 * g + 0.0514459929 * b);
  const medium = Math.cbrt(0.2119034982 * r + 0.6806995451 * g + 0.1073969566 * b);
  const short = Math.cbrt(0.0883024619 * r + 0.2817188376 * g + 0.6299787005 * b);
  return {
    l: 0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    a: 1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    b: 0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
  };
}

export function toRgb({ l, a, b }: Oklab): Rgb {
  const long = (l + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (l - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (l - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return {
    r: encodeGamma(4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short),
    g: encodeGamma(-1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short),
    b: encodeGamma(-0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short),
  };
}

export function mixOklab(start: Oklab, end: Oklab, fraction: number): Oklab {
  return {
    l: lerp(start.l, end.l, fraction),
    a: lerp(start.a, end.a, fraction),
    b: lerp(start.b, end.b, fraction),
  };
}

/** Equals `end` composited over `start` with an opacity of `fraction`. */
export function mixRgb(start: Rgb, end: Rgb, fraction: number): Rgb {
  return {
    r: lerp(start.r, end.r, fraction),
    g: lerp(start.g, end.g, fraction),
    b: lerp(start.b, end.b, fraction),
  };
}

export function multiplyRgb(color: Rgb, tint: Rgb): Rgb {
  return { r: color.r * tint.r, g: color.g * tint.g, b: color.b * tint.b };
}

/** WCAG relative luminance, 0–1. */
export function getLuminance({ r, g, b }: Rgb): number {
  return 0.2126 * decodeGamma(r) + 0.7152 * decodeGamma(g) + 0.0722 * decodeGamma(b);
}
