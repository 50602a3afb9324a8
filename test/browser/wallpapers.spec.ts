import { readFile } from "node:fs/promises";
import { PNG } from "pngjs";
import { pressButton, selectOption } from "@/test/support/browser/controls";
import { DENVER, NEWPORT, TOKYO, TROMSO } from "@/test/support/seedPlaces";
import { expect, test } from "./fixtures";

const locateSaveButton = (page) => page.getByRole("button", { name: "Save to Photos" });
const locateSavedPair = (page) => page.getByRole("button", { name: "Newport · Coastal" });

/** Returns a live list of the files that the stand-in photo library downloads. */
function collectDownloads(page) {
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  return downloads;
}

/** Saves the pair on display and returns its decoded images. */
async function savePair(page) {
  const downloads = collectDownloads(page);
  await locateSaveButton(page).click();
  await page.getByRole("heading", { name: "Saved to Photos" }).waitFor({ timeout: 60_000 });
  await expect.poll(() => downloads.length).toBe(2);

  async function decodeImage(suffix) {
    const download = downloads.find((file) => file.suggestedFilename().endsWith(suffix));
    return PNG.sync.read(await readFile(await download.path()));
  }
  return { day: await decodeImage("-day.png"), night: await decodeImage("-night.png") };
}

/** Returns the mean of the green channel, 0–255. */
function getBrightness({ data, width, height }) {
  let sum = 0;
  for (let index = 1; index < data.length; index += 4) sum += data[index];
  return sum / (width * height);
}

/** Counts steps of over 90 in green between adjacent pixels. A 3× upscale has none. */
function countSharpEdges({ data, width }) {
  let edgeCount = 0;
  for (let index = 5; index < data.length; index += 4) {
    const isRowStart = (index - 1) % (4 * width) === 0;
    if (!isRowStart && Math.abs(data[index] - data[index - 4]) > 90) edgeCount++;
  }
  return edgeCount;
}

test.describe("at a pixel ratio of 3", () => {
  test.use({ deviceScaleFactor: 3 });

  test("acceptance 7: a day and a night image reach the library and are listed", async ({
    page,
    app,
  }) => {
    await app.open("/wallpapers", { places: [NEWPORT] });
    const { day, night } = await savePair(page);

    expect([day.width, day.height]).toEqual([1170, 2532]);
    expect([night.width, night.height]).toEqual([1170, 2532]);
    expect(getBrightness(day)).toBeGreaterThan(2 * getBrightness(night));
    await pressButton(page, "Back");
    await expect(locateSavedPair(page)).toBeVisible();
  });

  test("an image is drawn at full resolution, not enlarged", async ({ page, app }) => {
    await app.open("/wallpapers", { places: [NEWPORT] });
    const { day } = await savePair(page);
    expect(countSharpEdges(day)).toBeGreaterThan(200);
  });
});

test("a save ends with the instructions", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [NEWPORT] });
  await locateSaveButton(page).click();
  await expect(page.getByText("Open Settings and tap Wallpaper.")).toBeVisible();
});

test("an aspect wider than the screen is saved whole", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [NEWPORT] });
  await selectOption(page, "Aspect", "Desktop 16:9");
  const { day } = await savePair(page);

  expect([day.width, day.height]).toEqual([2880, 1620]);
  const [red, , blue] = day.data.subarray(4 * (day.width - 1));
  expect(blue - red, "the top right pixel is sky").toBeGreaterThan(50);
});

test("a pair made in the polar night has a day image", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [{ ...TROMSO, sceneId: "coastal" }] });
  const { day, night } = await savePair(page);
  expect(getBrightness(day)).toBeGreaterThan(2 * getBrightness(night));
});

test("the scene follows the chosen place", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [NEWPORT, { ...DENVER, sceneId: "city" }] });
  await selectOption(page, "Place", "Denver");
  await expect(page.getByRole("img", { name: "City by night" })).toBeVisible();
});

test("a chosen scene stays when the place changes", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [NEWPORT, DENVER] });
  await selectOption(page, "Scene", "Desert");
  await selectOption(page, "Place", "Denver");
  await expect(page.getByRole("img", { name: "Desert by day" })).toBeVisible();
});

test("choosing the option that is already selected closes the list", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [NEWPORT] });
  await selectOption(page, "Scene", "Coastal");
  await expect(page.getByRole("radiogroup")).toBeHidden();
});

test("the date is the place's own", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [TOKYO] });
  await page.getByText("Include the date").click();
  await expect(page.getByRole("img", { name: "by day" })).toContainText("January 8, 2027");
});

test("a saved pair and its images persist across a restart", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [NEWPORT] });
  await savePair(page);
  await app.open("/wallpapers");

  const images = locateSavedPair(page).locator("img");
  await expect(images.nth(0)).toHaveJSProperty("naturalWidth", 390);
  await expect(images.nth(1)).toHaveJSProperty("naturalWidth", 390);
});

test("deleting a pair says that Photos keeps its images, then removes it", async ({
  page,
  app,
}) => {
  await app.open("/wallpapers", { places: [NEWPORT] });
  await locateSaveButton(page).click();
  await pressButton(page, "Delete pair");
  await expect(page.getByText("The two images in Photos stay")).toBeVisible();
  await pressButton(page, "Delete");
  await expect(page.getByText("None yet.")).toBeVisible();
});

test("a refused permission is explained and saves nothing", async ({ page, app }) => {
  const downloads = collectDownloads(page);
  const phoneControls = { photoLibraryStatus: "denied" };
  await app.open("/wallpapers", { places: [NEWPORT], phoneControls });
  await locateSaveButton(page).click();

  await expect(page.getByRole("alert")).toContainText("isn’t allowed to add photos");
  expect(downloads).toEqual([]);
});

test("a failed save is explained and lists no pair", async ({ page, app }) => {
  const phoneControls = { photoLibraryStatus: "full" };
  await app.open("/wallpapers", { places: [NEWPORT], phoneControls });
  await locateSaveButton(page).click();

  await expect(page.getByRole("alert")).toContainText("Couldn’t save the images");
  await expect(page.getByText("None yet.")).toBeVisible();
});

test("saving is locked until the purchase", async ({ page, app }) => {
  await app.open("/wallpapers", { places: [NEWPORT], preferences: { purchased: false } });
  await expect(page.getByRole("img", { name: "Coastal by day" })).toBeVisible();
  await expect(locateSaveButton(page)).toBeHidden();

  await pressButton(page, "Unlock for $4.99");
  await expect(locateSaveButton(page)).toBeVisible();
});
