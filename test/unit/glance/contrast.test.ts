import { expect, test } from "vitest";
import { getGlanceDrawing, getGlancePalette, SCENE_FRAMES } from "@/glance/art";
import { generateWeatherReport } from "@/test/support/generatedReports";
import { buildTestDocument, resolveSurface } from "@/test/support/glance";
import { getMinWhiteContrast, renderPixels } from "@/test/support/pixels";
import { DENVER } from "@/test/support/seedPlaces";
import { HOUR_MS } from "@/utils/time";

// A full moon. The hours fall in night, dawn, golden hour, day, and both ends of dusk.
const MIDNIGHT = Date.parse("2027-01-22T00:00-07:00");
const SAMPLE_HOURS = [1, 7.8, 8.5, 12, 16.6, 17.5];

/** Returns the lowest contrast between white and any pixel under the text of a drawing node. */
function measureMinContrast({ artId, crop, paletteKey, numbers }) {
  const palette = getGlancePalette(artId, paletteKey);
  const picture = {
    drawing: getGlanceDrawing(artId, crop),
    palette: palette.colors,
    numbers: { ...numbers, ...palette.numbers },
  };
  return getMinWhiteContrast(renderPixels(picture, SCENE_FRAMES[crop].textRegion));
}

test.each([
  ["beach", "PartlyCloudy"],
  ["coastal", "MostlyClear"],
  ["desert", "Clear"],
  ["forest", "Foggy"],
  ["lake", "Haze"],
  ["winter", "HeavySnow"],
  ["city", "Rain"],
])(
  "with key palettes, text over the %s in %s weather has 4.5:1",
  async (sceneId, conditionCode) => {
    const weather = generateWeatherReport(DENVER, MIDNIGHT, { conditionCode });
    const document = await buildTestDocument({ places: [DENVER], now: MIDNIGHT, weather });

    for (const layoutId of ["page.scene", "widget.small", "widget.medium", "widget.large"]) {
      for (const hour of SAMPLE_HOURS) {
        const { drawing } = resolveSurface(layoutId, document, MIDNIGHT + hour * HOUR_MS, {
          sceneId,
        });
        expect.soft(measureMinContrast(drawing), `${layoutId} at ${hour} h`).toBeGreaterThan(4.5);
      }
    }
  },
);
