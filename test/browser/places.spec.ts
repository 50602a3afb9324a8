import { chooseRadio, openTab, pressButton } from "../support/browser/controls";
import { locateOnToday } from "../support/browser/todayPage";
import { buildSeedPlaces, DENVER, NEWPORT, TOKYO } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

const PLACES = [NEWPORT, DENVER, TOKYO];

function locateRows(page) {
  return page.getByTestId("place-row");
}

/** Drags from the center of `locator`, pausing at both ends so that a release has no velocity. */
async function startDrag(page, locator, { offsetX = 0, offsetY = 0 }) {
  // The gestures are active once the list has measured its rows and positioned them.
  await locateRows(page.locator('[style*="position: absolute"]')).first().waitFor();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
  await page.waitForTimeout(300);
}

async function dragElement(page, locator, offset) {
  await startDrag(page, locator, offset);
  await page.mouse.up();
}

async function openDetail(page, app, places = PLACES) {
  await app.open("/places", { places });
  await pressButton(page, /Newport/);
}

async function allowLocation(context) {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 45.52, longitude: -122.68 });
}

test("a row shows the name, scene and station", async ({ page, app }) => {
  await app.open("/places", { places: [NEWPORT, { ...TOKYO, sceneId: "city" }] });

  await expect(locateRows(page)).toHaveText([
    `OregonNewportCoastal · ${NEWPORT.tideStation.name}`,
    "TokyoCity · No tide station",
  ]);
});

test("dragging a row stores the new order", async ({ page, app }) => {
  await app.open("/places", { places: PLACES });

  await dragElement(page, page.getByTestId("drag-handle").first(), { offsetY: 230 });

  await expect(locateRows(page)).toHaveText([/Denver/, /Tokyo/, /Newport/]);
  await page.reload();
  await expect(locateRows(page)).toHaveText([/Denver/, /Tokyo/, /Newport/]);
});

test("dragging to the edge scrolls a long list, also on a second visit", async ({ page, app }) => {
  await app.open("/places", { places: buildSeedPlaces(20) });
  await openTab(page, "Settings");
  await openTab(page, "Places");

  await startDrag(page, page.getByTestId("drag-handle").first(), { offsetY: 670 });

  await expect(page.getByText("Place 20", { exact: true })).toBeInViewport();
});

test("swiping a row deletes its place", async ({ page, app }) => {
  await app.open("/places", { places: PLACES });

  await dragElement(page, locateRows(page).nth(1), { offsetX: -190 });

  await expect(locateRows(page)).toHaveText([/Newport/, /Tokyo/]);
});

test("a short swipe neither deletes nor opens the place", async ({ page, app }) => {
  await app.open("/places", { places: PLACES });

  await dragElement(page, locateRows(page).nth(1), { offsetX: -60 });

  await expect.poll(async () => (await locateRows(page).nth(1).boundingBox()).x).toBe(0);
  await expect(locateRows(page)).toHaveCount(3);
  await expect(page.getByRole("heading")).toHaveText("Places");
});

test("location access can be turned on later", async ({ page, app, context }) => {
  await app.open("/places", { places: [DENVER] });
  await expect(locateRows(page)).toHaveCount(1);
  await allowLocation(context);

  await pressButton(page, "Use my location");

  await expect(locateRows(page)).toHaveText([/^My locationPortland/, /Denver/]);
});

test.describe("Place detail", () => {
  test("saves a new name on leaving, without stray spaces", async ({ page, app }) => {
    await openDetail(page, app);
    await page.getByRole("textbox", { name: "Name" }).fill("  The   cabin ");

    await page.goBack();

    await expect(locateRows(page).first()).toContainText("The cabin");
    await app.open("/place/newport");
    await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("The cabin");
  });

  for (const [name, expectedError] of [
    ["   ", "Enter a name."],
    ["x".repeat(41), "Use 40 characters or fewer."],
  ]) {
    test(`rejects a name with “${expectedError}”`, async ({ page, app }) => {
      await openDetail(page, app);

      await page.getByRole("textbox", { name: "Name" }).fill(name);
      await page.keyboard.press("Enter");

      await expect(page.getByRole("alert")).toHaveText(expectedError);
      await expect(page.getByRole("heading")).toHaveText("Newport");
    });
  }

  test("keeps an invalid name for editing", async ({ page, app }) => {
    await openDetail(page, app);
    await page.getByRole("textbox", { name: "Name" }).fill("x".repeat(41));

    await pressButton(page, "Back");
    await pressButton(page, "Keep editing");

    await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("x".repeat(41));
  });

  test("discards an invalid name after confirmation", async ({ page, app }) => {
    await openDetail(page, app);
    await page.getByRole("textbox", { name: "Name" }).fill("x".repeat(41));

    await pressButton(page, "Back");
    await pressButton(page, "Discard");

    await expect(page.getByRole("button", { name: /Newport/ })).toBeVisible();
  });

  test("sets the scene on Today", async ({ page, app }) => {
    await openDetail(page, app);

    await chooseRadio(page, "Scene", "Desert");
    await pressButton(page, "Back");
    await openTab(page, "Today");

    await expect(locateOnToday(page, "scene-desert-day")).toBeVisible();
  });

  test("overrides the units", async ({ page, app, backend }) => {
    await backend.updateControls({ weatherKit: { tempC: 22 } });
    await openDetail(page, app);

    await chooseRadio(page, "Units", "Metric");
    await pressButton(page, "Back");
    await openTab(page, "Today");

    await expect(locateOnToday(page, "temperature")).toHaveText("22°C");
  });

  test("deletes the place after confirmation", async ({ page, app }) => {
    await openDetail(page, app);

    await pressButton(page, "Delete place");
    await pressButton(page, "Delete");

    await expect(page.getByRole("heading")).toHaveText("Places");
    await expect(locateRows(page)).toHaveText([/Denver/, /Tokyo/]);
  });

  test("keeps the place when the confirmation is canceled", async ({ page, app }) => {
    await openDetail(page, app);

    await pressButton(page, "Delete place");
    await pressButton(page, "Cancel");
    await pressButton(page, "Back");

    await expect(locateRows(page)).toHaveCount(3);
  });

  test("leads to Place search after deleting the last place", async ({ page, app }) => {
    await openDetail(page, app, [NEWPORT]);

    await pressButton(page, "Delete place");
    await pressButton(page, "Delete");

    await expect(page.getByRole("heading")).toHaveText("Add a place");
  });

  test("explains how to remove the current location", async ({ page, app, context }) => {
    await allowLocation(context);
    await app.open("/places", { places: [DENVER] });

    await pressButton(page, /^My location/);

    await expect(page.getByText(/turn off location access/)).toBeVisible();
    await expect(page.getByRole("button", { name: "Delete place" })).toHaveCount(0);
  });

  test("of an unknown place leads to Places", async ({ page, app }) => {
    await app.open("/place/unknown", { places: PLACES });

    await expect(page.getByRole("heading")).toHaveText("Places");
  });
});
