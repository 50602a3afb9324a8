import { expect, test } from "vitest";
import { WALLPAPER_ASPECTS } from "@/almanac/wallpaper";
import { getImageSizePx } from "@/components/wallpaper/wallpaperLayout";

const PHONE_SCREEN = { width: 393, height: 852, scale: 3 };

test.each([
  ["an upright phone", PHONE_SCREEN, [1179, 2556]],
  ["a phone on its side", { width: 852, height: 393, scale: 3 }, [1179, 2556]],
  ["a fractional pixel ratio", { width: 411.4286, height: 914.2857, scale: 2.625 }, [1080, 2400]],
  ["a tablet on its side", { width: 1180, height: 820, scale: 2 }, [2360, 1640]],
])("the image has the screen's pixels on %s", (_name, screen, [width, height]) => {
  expect(getImageSizePx("screen", screen)).toEqual({ width, height });
});

test.each(WALLPAPER_ASPECTS.filter((aspect) => aspect !== "screen"))(
  "the %s preset has exactly that ratio",
  (aspect) => {
    const [widthUnits, heightUnits] = aspect.split(":").map(Number);
    const { width, height } = getImageSizePx(aspect, PHONE_SCREEN);
    expect(width / widthUnits).toBe(height / heightUnits);
  },
);
