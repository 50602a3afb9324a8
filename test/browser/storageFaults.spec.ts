import { locateSearchField, pressButton } from "../support/browser/controls";
import { locateOnToday } from "../support/browser/todayPage";
import { DENVER, TOKYO } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

const TRUNCATED_RECORD = '{"version":1,"data":{"id":"tok';
const NEWER_RECORD = '{"version":2,"data":{}}';

async function restartWithRecord(page, key, text) {
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, text]);
  await page.reload();
}

function readRecord(page, key) {
  return page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
}

/** Uses up the browser's quota, to the last character. */
function fillStorage(page) {
  return page.evaluate(() => {
    let padding = "";
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem("padding", padding + "x".repeat(length));
        padding += "x".repeat(length);
      } catch {
        // The quota is exceeded, so the next iteration tries half the length.
      }
    }
  });
}

test.beforeEach(async ({ page, app }) => {
  await app.open("/places", { places: [DENVER, TOKYO] });
  await expect(page.getByTestId("place-row")).toHaveCount(2);
});

test("a damaged place is reported, and the others remain", async ({ page }) => {
  await restartWithRecord(page, "ebbsky/place/tokyo", TRUNCATED_RECORD);

  await expect(page.getByRole("alert")).toContainText("Some saved data is damaged");
  await expect(page.getByTestId("place-row")).toHaveText([/Denver/]);
});

test("a dismissed report of damage stays hidden after a restart", async ({ page }) => {
  await restartWithRecord(page, "ebbsky/place/tokyo", TRUNCATED_RECORD);
  await pressButton(page, "OK");

  await page.reload();

  await page.getByTestId("place-row").waitFor();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a damaged cache entry is fetched again, with no report", async ({ page, app }) => {
  await restartWithRecord(page, "ebbsky/cache/weather/39.74,-104.98", TRUNCATED_RECORD);
  await app.open("/");

  await expect(locateOnToday(page, "temperature")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a place from a newer version is reported and kept", async ({ page }) => {
  await restartWithRecord(page, "ebbsky/place/tokyo", NEWER_RECORD);

  await expect(page.getByRole("alert")).toContainText("saved by a newer Ebbsky");
  expect(await readRecord(page, "ebbsky/place/tokyo")).toBe(NEWER_RECORD);
});

test("a place added to full storage is saved by Try again", async ({ page }) => {
  await fillStorage(page);
  await pressButton(page, "Add a place");
  await locateSearchField(page).fill("Paris");
  await page
    .getByRole("button", { name: /^Paris, .*France$/ })
    .first()
    .click();
  await expect(page.getByRole("alert")).toContainText("aren’t saved yet");
  await page.waitForURL("/places");

  await page.evaluate(() => localStorage.removeItem("padding"));
  await pressButton(page, "Try again");

  await expect(page.getByRole("alert")).toBeHidden();
  await page.reload();
  await expect(page.getByTestId("place-row")).toHaveText([/Denver/, /Tokyo/, /Paris/]);
});

test("storage that cannot be read opens whole after Try again", async ({ page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.restoreStorage = () => (Storage.prototype.getItem = getItem);
    Storage.prototype.getItem = (key) => {
      if (key.startsWith("ebbsky/")) throw new Error("The database is locked.");
      return null;
    };
  });
  await page.reload();
  await page.getByText("Couldn’t open your saved data").waitFor();

  await page.evaluate(() => void window.restoreStorage());
  await pressButton(page, "Try again");

  await expect(page.getByTestId("place-row")).toHaveText([/Denver/, /Tokyo/]);
});
