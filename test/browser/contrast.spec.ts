import { wcagContrast } from "culori";
import { PNG } from "pngjs";
import { SCENE_IDS } from "@/almanac/sceneId";
import { MINUTE_MS } from "@/utils/time";
import { locateOnToday } from "../support/browser/todayPage";
import { NEWPORT } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

const MIN_CONTRAST = 4.5;

const PHASE_TIMES = {
  dawn: "2027-01-22T08:15-08:00",
  day: "2027-01-22T12:25-08:00",
  golden: "2027-01-22T16:00-08:00",
  dusk: "2027-01-22T16:45-08:00",
  // A full moon, high in the sky.
  night: "2027-01-22T23:30-08:00",
};

const VIEWPORTS = { upright: { width: 390, height: 844 }, sideways: { width: 844, height: 390 } };

/** Returns the lowest contrast between white and any pixel behind `locator`. */
async function measureMinContrast(page, locator) {
  const screenshot = await page.screenshot({
    clip: await locator.boundingBox(),
    style: "[data-testid=overlay] { visibility: hidden }",
  });
  const { data } = PNG.sync.read(screenshot);
  const colors = new Set();
  for (let offset = 0; offset < data.length; offset += 4) {
    colors.add(`#${data.toString("hex", offset, offset + 3)}`);
  }
  return Math.min(...[...colors].map((color) => wcagContrast("white", color)));
}

for (const sceneId of SCENE_IDS) {
  for (const conditionCode of ["MostlyClear", "Snow", "Foggy"]) {
    for (const [orientation, viewport] of Object.entries(VIEWPORTS)) {
      test(`the overlay has 4.5:1 over ${sceneId}, ${conditionCode}, ${orientation}`, async ({
        page,
        app,
        backend,
      }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ reducedMotion: "reduce" });
        await backend.updateControls({ weatherKit: { conditionCode } });
        await app.setClock(PHASE_TIMES.dawn);
        await app.open("/", { places: [{ ...NEWPORT, sceneId }] });
        await expect(locateOnToday(page, "condition")).toBeVisible();
        await expect(locateOnToday(page, "tide-line")).toBeVisible();

        for (const [phase, time] of Object.entries(PHASE_TIMES)) {
          await app.setClock(time);
          await app.advanceClock(MINUTE_MS);
          await expect(locateOnToday(page, `scene-${sceneId}-${phase}`)).toBeVisible();

          const contrast = await measureMinContrast(page, locateOnToday(page, "overlay"));
          expect.soft(contrast, phase).toBeGreaterThanOrEqual(MIN_CONTRAST);
        }
      });
    }
  }
}
