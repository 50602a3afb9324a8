import type { Page } from "@playwright/test";
import { describeMoon } from "@/almanac/labels";
import { getMoonState } from "@/almanac/sky/moon";
import { getTideHeightM } from "@/almanac/tides/tideState";
import { DAY_MS, HOUR_MS } from "@/utils/time";
import { convertHeight } from "@/utils/units";
import { readPublishedDocument } from "../support/browser/glanceDocument";
import { generateTideReport } from "../support/generatedReports";
import { DENVER, NEWPORT } from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

test.use({ viewport: { width: 1500, height: 1100 }, contextOptions: { reducedMotion: "reduce" } });

function locatePhone(page: Page) {
  return page.getByTitle("iPhone").contentFrame();
}

function chooseOption(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true }).click();
}

test.describe("with two places", () => {
  test.beforeEach(async ({ page, app, backend }) => {
    await backend.updateControls({ weatherKit: { tempC: 22, conditionCode: "Clear" } });
    await app.open("/workbench#Watch", { places: [NEWPORT, DENVER] });
    await expect(page.getByTestId("page.scene")).toContainText("72°");
  });

  test("a change of units in the phone's settings reaches the watch", async ({ page }) => {
    const phone = locatePhone(page);
    await phone.getByRole("tab", { name: "Settings" }).click();
    await phone.getByText("Units and time").click();
    await phone.getByText("°C", { exact: true }).click();

    await expect(page.getByTestId("page.scene")).toContainText("22°");
    await expect(page.getByTestId("conditions.circular")).toHaveText("22°");
  });

  test("a swipe to another place on the phone reaches the watch", async ({ page }) => {
    const scene = await locatePhone(page).getByTestId("scene-gestures").boundingBox();
    const y = scene.y + scene.height * 0.6;
    await page.mouse.move(scene.x + scene.width * 0.8, y);
    await page.mouse.down();
    await page.mouse.move(scene.x + scene.width * 0.2, y, { steps: 12 });
    await page.mouse.up();

    await expect(page.getByTestId("page.scene")).toContainText("Denver");
    await expect(page.getByTestId("page.tides")).toContainText("No U.S. tide station nearby");
  });

  test("the watch's picker selects a place for every page", async ({ page }) => {
    await page.getByTestId("page.scene").getByRole("button", { name: "Change place" }).click();
    await page.getByTestId("page.scene").getByText("Denver").click();

    await expect(page.getByTestId("page.forecast")).toContainText("Denver");
  });

  test("after a tap, the crown moves the tide through time", async ({ page }) => {
    const tidesPage = page.getByTestId("page.tides");
    const tideButton = tidesPage.getByRole("button", { name: "Move through time" });
    const labelBefore = await tideButton.getAttribute("aria-label");
    await tideButton.click();
    await tidesPage.getByText("Crown +1 h").click();

    await expect(tidesPage.getByText("1:00 PM", { exact: true })).toBeVisible();
    await expect(tideButton).not.toHaveAttribute("aria-label", labelBefore);
  });

  test("an unreachable phone leaves the data and adds the last sync time", async ({ page }) => {
    await chooseOption(page, "Unreachable");

    await expect(page.getByTestId("page.scene")).toContainText(/72°.*Synced 12:00 PM/);
  });

  test("a change made while unreachable arrives after reconnection", async ({ page }) => {
    await chooseOption(page, "Unreachable");
    await chooseOption(page, "Metric");
    await expect
      .poll(async () => (await readPublishedDocument(page)).places[0].formatOptions.tempUnit)
      .toBe("C");
    await expect(page.getByTestId("conditions.circular")).toHaveText("72°");

    await chooseOption(page, "Reachable");
    await expect(page.getByTestId("conditions.circular")).toHaveText("22°");
  });

  test.describe("three days after the last sync", () => {
    // Sunday at 5:15 PM in Newport, 18 minutes after sunset.
    const elapsedMs = 3 * DAY_MS + 5.25 * HOUR_MS;
    const now = START_TIME + elapsedMs;

    test.beforeEach(async ({ page, app }) => {
      await chooseOption(page, "Unreachable");
      await app.advanceClock(elapsedMs);
      await expect(page.getByTestId("page.scene")).toContainText("Synced Thu 12:00 PM");
    });

    test("the light is correct", async ({ page }) => {
      await expect(page.getByTestId("sun.rectangular")).toContainText("Dusk");
      await expect(page.getByTestId("page.scene")).toContainText(/Sunset was 4:5[5-9] PM/);
      await expect(page.getByTestId("page.scene").getByTestId(/^coastal:dusk\./)).toBeVisible();
    });

    test("the moon is correct", async ({ page }) => {
      const expected = describeMoon(getMoonState(NEWPORT, now));
      await expect(page.getByTestId("moon.inline")).toHaveText(expected);
    });

    test("the tide is correct", async ({ page }) => {
      const report = await generateTideReport(NEWPORT.tideStation, now);
      const expectedFt = convertHeight(getTideHeightM(report, now), "ft");
      const text = await page.getByTestId("page.tides").getByText(/ ft$/).first().textContent();
      // 0.1 ft is 3 cm, and the text is rounded to 0.1 ft.
      expect(Math.abs(parseFloat(text.replace("−", "-")) - expectedFt)).toBeLessThan(0.15);
    });

    test("the weather is labeled as a forecast, with its age", async ({ page }) => {
      const scenePage = page.getByTestId("page.scene");
      await expect(scenePage).toContainText(/Forecast · .*Last updated Thu 12:00 PM/);
      await expect(scenePage.getByText("72°", { exact: true })).toBeHidden();
    });
  });
});

test("without the purchase, the watch says how to unlock it", async ({ page, app }) => {
  await app.open("/workbench#Watch", { places: [NEWPORT], preferences: { purchased: false } });

  await expect(page.getByTestId("page.scene")).toContainText("Unlock Ebbsky");
});
