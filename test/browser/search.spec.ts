import { locateSearchField, pressButton } from "../support/browser/controls";
import { buildSeedPlaces, DENVER, NEWPORT } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

const SEARCH_URL = /\/v1\/places\?/;
const PORTLAND = "Portland, Oregon, United States";

function locateResults(page) {
  return page.getByTestId("search-result");
}

async function typeQuery(page, text: string) {
  await locateSearchField(page).fill(text);
}

/** Returns a live list of the queries that reach the server. */
function recordQueries(page): string[] {
  const queries = [];
  page.on("request", (request) => {
    if (SEARCH_URL.test(request.url())) queries.push(new URL(request.url()).searchParams.get("q"));
  });
  return queries;
}

async function openFromPlaces(page, app, places = [DENVER]) {
  await app.open("/places", { places });
  await pressButton(page, "Add a place");
  await expect(page.getByRole("textbox")).toBeFocused();
}

test("lists five results with name, region and country", async ({ page, app }) => {
  await openFromPlaces(page, app);
  await typeQuery(page, "portland");

  await expect(locateResults(page)).toHaveCount(5);
  await expect(locateResults(page).first()).toHaveText("PortlandOregon, United States");
});

test("one character sends no request", async ({ page, app }) => {
  const queries = recordQueries(page);
  await openFromPlaces(page, app);

  await typeQuery(page, " p ");
  await page.clock.runFor(1000);

  await expect(page.getByText("Type at least 2 characters.")).toBeVisible();
  expect(queries).toEqual([]);
});

test("only the text that stays for 400 ms is sent", async ({ page, app }) => {
  const queries = recordQueries(page);
  await openFromPlaces(page, app);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  for (const text of ["po", "port", "portland"]) {
    await typeQuery(page, text);
    await page.clock.runFor(399);
  }
  await page.clock.runFor(1);

  await expect.poll(() => queries).toEqual(["portland"]);
});

test("a late response does not replace the results of a newer query", async ({ page, app }) => {
  const pendingRoutes = [];
  await page.route(/q=paris/, (route) => pendingRoutes.push(route));
  await openFromPlaces(page, app);
  await typeQuery(page, "paris");
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  await typeQuery(page, "tokyo");
  await expect(locateResults(page).first()).toContainText("Japan");

  await pendingRoutes[0].continue();
  await pendingRoutes[0].request().response();

  await expect(locateResults(page).first()).toContainText("Japan");
});

test("a query without matches says so", async ({ page, app }) => {
  await openFromPlaces(page, app);
  await typeQuery(page, "<b>qqqzzzxxx</b>");

  await expect(page.getByText("No places match “<b>qqqzzzxxx</b>”")).toBeVisible();
});

test("offline, it asks for a connection and searches when one returns", async ({ page, app }) => {
  await openFromPlaces(page, app);
  await app.goOffline();
  await typeQuery(page, "portland");
  await page.waitForEvent("requestfailed", (request) => SEARCH_URL.test(request.url()));
  await expect(page.getByText("Search needs a connection")).toBeVisible();

  await app.goOnline();

  await expect(locateResults(page)).toHaveCount(5);
});

test("a server failure is retried without user input", async ({ page, app }) => {
  await page.route(SEARCH_URL, (route) => route.abort());
  await openFromPlaces(page, app);
  await typeQuery(page, "portland");
  await expect(page.getByText("Search needs a connection")).toBeVisible();

  await page.unroute(SEARCH_URL);

  await expect(locateResults(page)).toHaveCount(5);
});

test("a double tap saves one place and returns to Places", async ({ page, app }) => {
  await openFromPlaces(page, app);
  await typeQuery(page, "portland");

  await page.getByRole("button", { name: PORTLAND }).dblclick();

  await expect(page.getByRole("heading")).toHaveText("Places");
  await expect(page.getByTestId("place-row")).toHaveText([/Denver/, /Portland/]);
});

test("a place within 1 km of a saved one is already saved", async ({ page, app }) => {
  await openFromPlaces(page, app, [NEWPORT]);
  await typeQuery(page, "newport oregon");

  await pressButton(page, "Newport, Oregon, United States");

  await expect(page.getByRole("alert")).toHaveText("Already saved");
});

test("acceptance 8: the 21st place is refused with the limit", async ({ page, app }) => {
  await openFromPlaces(page, app, buildSeedPlaces(20));
  await typeQuery(page, "portland");

  await pressButton(page, PORTLAND);

  await expect(page.getByRole("alert")).toContainText("limit of 20 places");
  await pressButton(page, "Back");
  await expect(page.getByTestId("place-row")).toHaveCount(20);
});

test.describe("with no places", () => {
  test.beforeEach(async ({ page, app }) => {
    await app.open("/", { places: [] });
    await expect(page.getByRole("heading")).toHaveText("Add a place");
  });

  test("there is no back button", async ({ page }) => {
    await expect(page.getByRole("button", { name: "Back" })).toHaveCount(0);
  });

  test("granting location access leads to Today", async ({ page, context }) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: DENVER.lat, longitude: DENVER.lon });

    await pressButton(page, "Use my location");

    await expect(page.getByTestId("today-page").getByRole("heading")).toHaveText("Denver");
  });

  test("denying location access is explained", async ({ page, context }) => {
    await context.grantPermissions([]);

    await pressButton(page, "Use my location");

    await expect(page.getByRole("alert")).toHaveText("Location access is off for Ebbsky.");
  });
});
