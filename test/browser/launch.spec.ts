import { getLocationKey } from "@/services/store/selectors";
import { buildWeatherReport } from "../support/reportFixtures";
import { DENVER, TOKYO } from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

const SEED = {
  places: [DENVER, TOKYO],
  weatherByLocation: { [getLocationKey(DENVER)]: buildWeatherReport(START_TIME, DENVER.timezone) },
};

/** Opens `path`, and returns the intercepted request for the router's bundle. */
async function openWithRouterPending(page, app, path) {
  let resolveRoute;
  const routePromise = new Promise((resolve) => (resolveRoute = resolve));
  await page.route("**/lazyComponents-*.js", (route) => resolveRoute(route));
  await app.seedStorage(SEED);
  await page.goto(path, { waitUntil: "commit" });
  return routePromise;
}

test("the cached weather shows before the router has loaded", async ({ page, app }) => {
  await openWithRouterPending(page, app, "/");

  await expect(page.getByTestId("launch-screen").getByTestId("temperature")).toHaveText("72°F");
});

test("Today replaces the launch screen without moving the text", async ({ page, app }) => {
  const route = await openWithRouterPending(page, app, "/");
  const launchBox = await page.getByTestId("overlay").boundingBox();

  await route.continue();

  await expect(page.getByTestId("launch-screen")).toBeHidden();
  const todayBox = await page.getByTestId("today-page").getByTestId("overlay").boundingBox();
  expect(todayBox).toMatchObject({ x: launchBox.x, y: launchBox.y, width: launchBox.width });
});

test("a widget's link does not first show another place", async ({ page, app }) => {
  await openWithRouterPending(page, app, "/?place=tokyo");

  await expect(page.getByText("Denver")).toBeHidden();
});
