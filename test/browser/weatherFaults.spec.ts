import { WEATHERKIT_FAULTS } from "@/dev/providers/controls";
import { MINUTE_MS } from "@/utils/time";
import { locateDialogs } from "../support/browser/controls";
import { SERVER_ORIGIN } from "../support/browser/origins";
import { locateOnToday } from "../support/browser/todayPage";
import { DENVER } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

const WEATHERKIT_FAILURES = [{ delayMs: 30_000 }, ...WEATHERKIT_FAULTS.map((fault) => ({ fault }))];

const SERVER_FAILURES = {
  "refuses the connection": (route) => route.abort("connectionrefused"),
  "never responds": () => {},
  "is replaced by a captive portal": (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Sign in</h1>" }),
};

async function expectCacheAfterFailedRefresh(page, app) {
  await app.advanceClock(31 * MINUTE_MS);

  await expect(page.getByTestId("data-age")).toHaveText(/^Last updated 1:0\d PM$/);
  await expect(locateOnToday(page, "temperature")).toHaveText("72°F");
  await expect(locateDialogs(page)).toHaveCount(0);
}

async function expectAutomaticRecovery(page, app) {
  await app.advanceClock(5 * MINUTE_MS);

  await expect(locateOnToday(page, "temperature")).toHaveText("50°F");
  await expect(page.getByTestId("data-age")).toBeHidden();
}

test.beforeEach(async ({ page, app, backend }) => {
  await backend.updateControls({ weatherKit: { tempC: 22 } });
  await app.open("/", { places: [DENVER] });
  await expect(locateOnToday(page, "temperature")).toHaveText("72°F");
  await backend.updateControls({ weatherKit: { tempC: 10 } });
});

for (const failure of WEATHERKIT_FAILURES) {
  test(`the cache stays until WeatherKit recovers from ${JSON.stringify(failure)}`, async ({
    page,
    app,
    backend,
  }) => {
    await backend.updateControls({ weatherKit: failure });
    await expectCacheAfterFailedRefresh(page, app);

    await backend.updateControls({ weatherKit: { fault: null, delayMs: 0 } });
    await expectAutomaticRecovery(page, app);
  });
}

for (const [description, handleRoute] of Object.entries(SERVER_FAILURES)) {
  test(`the cache stays while the server ${description}`, async ({ page, app }) => {
    await page.route(`${SERVER_ORIGIN}/**`, handleRoute);
    await expectCacheAfterFailedRefresh(page, app);

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await expectAutomaticRecovery(page, app);
  });
}
