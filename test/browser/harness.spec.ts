import { SERVER_ORIGIN } from "../support/browser/origins";
import { expect, test } from "./fixtures";

function isServerReachable(page) {
  return page.evaluate(
    (url) =>
      fetch(url).then(
        ({ ok }) => ok,
        () => false,
      ),
    `${SERVER_ORIGIN}/health`,
  );
}

test("the app starts in airplane mode, with the server unreachable", async ({ page, app }) => {
  await app.goOffline();
  await app.open();

  await expect(page.getByRole("button", { name: "Search a city" })).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  expect(await isServerReachable(page)).toBe(false);
});

test("the server is reachable again after airplane mode", async ({ page, app }) => {
  await app.goOffline();
  await app.open();
  await app.goOnline();

  expect(await isServerReachable(page)).toBe(true);
});

test("the page's and the backend's clocks agree after a restart", async ({
  page,
  app,
  backend,
}) => {
  await app.open();
  await app.setClock("2027-06-21T12:00:00Z");
  await app.advanceClock(3_600_000);
  await page.reload();

  const backendNow = Date.now() + (await backend.getState()).clockOffsetMs;
  expect(new Date(backendNow).toISOString()).toContain("2027-06-21T13:0");
  expect(await page.evaluate(() => new Date().toISOString())).toContain("2027-06-21T13:0");
});

test("a console error is collected", async ({ page, pageErrors }) => {
  await page.evaluate(() => console.error("Example"));

  // Removing the entry lets this test pass.
  expect(pageErrors.pop()).toContain("Console error: Example");
});
