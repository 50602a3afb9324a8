import { WIDGET_FAMILIES } from "@/almanac/widgetConfig";
import { selectWidget } from "@/glance/reader/selection";
import { readPublishedDocument } from "@/test/support/browser/glanceDocument";
import { openTab, pressButton, selectOption } from "@/test/support/browser/controls";
import { resolveSurface } from "@/test/support/glance";
import { DENVER, NEWPORT, TOKYO } from "@/test/support/seedPlaces";
import { expect, test } from "./fixtures";

const DENVER_WIDGET = {
  id: "denver-widget",
  family: "small",
  placeId: DENVER.id,
  sceneId: "follow",
  createdAt: "2027-01-01T00:00:00.000Z",
};
const SEED = { places: [NEWPORT, DENVER], widgetConfigs: [DENVER_WIDGET] };

const locateButton = (page, name) => page.getByRole("button", { name, exact: true });
const locatePreview = (page, family) =>
  page.getByTestId(`widget-preview-${family}`).filter({ visible: true });

async function readPublishedWidgets(page) {
  return (await readPublishedDocument(page))?.widgets;
}

/** Returns the texts that the native widget would display for `DENVER_WIDGET`. */
async function readPublishedTexts(page) {
  const document = await readPublishedDocument(page);
  const now = await page.evaluate(() => Date.now());
  return resolveSurface("widget.small", document, now, selectWidget(document, DENVER_WIDGET.id))
    .texts;
}

async function openWidgetSetup(page) {
  await openTab(page, "Settings");
  await page.getByText("Widget setup").click();
}

test("acceptance 9: a widget whose place is deleted shows the app's place", async ({
  page,
  app,
}) => {
  const places = [TOKYO, NEWPORT, DENVER];
  await app.open("/places", { ...SEED, places, preferences: { activePlaceId: NEWPORT.id } });
  await expect.poll(() => readPublishedTexts(page)).toContain("Denver");

  await page.getByText("Denver", { exact: true }).click();
  await pressButton(page, "Delete place");
  await pressButton(page, "Delete");

  await expect.poll(() => readPublishedTexts(page)).toContain("Newport");
  expect(await readPublishedWidgets(page)).toMatchObject([{ name: "Follow app", placeId: null }]);
  await openWidgetSetup(page);
  await expect(locatePreview(page, "small")).toContainText("Newport");
});

test("acceptance 11: switching to °F changes the widgets", async ({ page, app, backend }) => {
  await backend.updateControls({ weatherKit: { tempC: 22 } });
  await app.open("/settings", { ...SEED, preferences: { tempUnit: "C" } });
  await expect.poll(() => readPublishedTexts(page)).toContain("22°");

  await page.getByText("Units and time").click();
  await page.getByText("°F", { exact: true }).click();
  await pressButton(page, "Back");

  await expect.poll(() => readPublishedTexts(page)).toContain("72°");
  await openWidgetSetup(page);
  await expect(locatePreview(page, "small")).toContainText("72°");
});

test("an added widget is listed and published", async ({ page, app }) => {
  await app.open("/widgets", { places: [NEWPORT, DENVER] });
  await pressButton(page, "Add widget");
  await selectOption(page, "Place", "Denver");
  await selectOption(page, "Scene", "Desert");
  await selectOption(page, "Size", "Large");
  await pressButton(page, "Save widget");

  await expect(locateButton(page, "Edit Denver · Desert, Large")).toBeVisible();
  await expect
    .poll(() => readPublishedWidgets(page))
    .toMatchObject([{ name: "Denver · Desert", placeId: DENVER.id, sceneId: "desert" }]);
});

test("leaving a new widget unsaved adds nothing", async ({ page, app }) => {
  await app.open("/widgets", SEED);
  await pressButton(page, "Add widget");
  await expect(locateButton(page, "Save widget")).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /^Edit / })).toHaveCount(1);
});

test("an edit persists across a restart", async ({ page, app }) => {
  await app.open("/widgets", SEED);
  await pressButton(page, "Edit Denver, Small");
  await selectOption(page, "Place", "Follow app");
  await expect(locatePreview(page, "small")).toContainText("Newport");

  await app.open("/widgets");
  await expect(locateButton(page, "Edit Follow app, Small")).toBeVisible();
});

test("the editor previews every size", async ({ page, app, backend }) => {
  await backend.updateControls({ weatherKit: { tempC: 22 } });
  await app.open(`/widgets/${DENVER_WIDGET.id}`, SEED);
  for (const family of WIDGET_FAMILIES)
    await expect(locatePreview(page, family)).toContainText("72°");
});

test("a deleted widget leaves the list and the published document", async ({ page, app }) => {
  await app.open("/widgets", SEED);
  await expect.poll(() => readPublishedWidgets(page)).toMatchObject([{ name: "Denver" }]);
  await pressButton(page, "Edit Denver, Small");
  await pressButton(page, "Delete widget");
  await pressButton(page, "Delete");

  await expect(page.getByText("Widgets follow the app’s place and scene.")).toBeVisible();
  await expect.poll(() => readPublishedWidgets(page)).toEqual([]);
});

test("a link to an unknown widget opens the list", async ({ page, app }) => {
  await app.open("/widgets/unknown", SEED);
  await expect(locateButton(page, "Edit Denver, Small")).toBeVisible();
});

test("a locked widget can be previewed", async ({ page, app }) => {
  await app.open("/widgets", { ...SEED, preferences: { purchased: false } });
  await expect(page.getByText("Widgets are locked.")).toBeVisible();
  await expect(locatePreview(page, "small")).toContainText("Denver");
});

test("a purchase unlocks the published widgets", async ({ page, app }) => {
  await app.open("/widgets", { ...SEED, preferences: { purchased: false } });
  await expect.poll(async () => (await readPublishedDocument(page))?.isPurchased).toBe(false);
  await pressButton(page, "Unlock for $4.99");
  await expect.poll(() => readPublishedTexts(page)).toContain("Denver");
});
