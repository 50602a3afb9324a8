import { locateOnToday } from "../support/browser/todayPage";
import { NEWPORT } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

test("acceptance 2: 30 minutes after sunset the light is dusk and the sunset has passed", async ({
  page,
  app,
}) => {
  await app.setClock("2027-01-07T17:23:00-08:00");
  await app.open("/", { places: [NEWPORT] });

  await expect(locateOnToday(page, "scene-coastal-dusk")).toBeVisible();
  await expect(locateOnToday(page, "sun-times")).toContainText("Sunset was 4:53 PM");
});
