import { subscribe } from "node:diagnostics_channel";
import { prepareWebExport } from "../support/browser/appExport";
import { PHONE_OPTIONS } from "../support/browser/chromium";
import { chooseRadio, locateSearchField, openTab, pressButton } from "../support/browser/controls";
import { APP_ORIGIN, NOAA_ORIGIN, SERVER_ORIGIN } from "../support/browser/origins";
import { dragLookAheadStrip, locateOnToday, startAmbientMode } from "../support/browser/todayPage";
import { expect } from "./fixtures";
import { extendWithReleaseServer } from "./releaseFixtures";

const test = extendWithReleaseServer(prepareWebExport);

const PRECISE_POSITION = { latitude: 44.636781, longitude: -124.053452 };

const ALLOWED_APP_PATHS = [
  /^\/v1\/(weather|places\/nearest)\?lat=-?\d+\.\d\d?&lon=-?\d+\.\d\d?$/,
  /^\/v1\/places\?q=Ocracoke$/,
  /^\/mdapi\/prod\/webapi\/stations\.json\?type=tidepredictions$/,
  /^\/api\/prod\/datagetter\?product=predictions&station=\w{7}&begin_date=\d{8}&range=192&datum=MLLW(&interval=hilo)?&time_zone=gmt&units=metric&format=json&application=Ebbsky$/,
];
const ALLOWED_SERVER_PATHS = [
  /^\/api\/v1\/weather\/en\/-?\d+\.\d\d?\/-?\d+\.\d\d?\?dataSets=[\w,%]+&timezone=[\w/%]+$/,
  /^\/attribution\/en$/,
];
// What Chromium or Node adds to any request.
const STANDARD_HEADER = /^(accept.*|connection|host|origin|referer|sec-.*|user-agent)$/;

const appRequests = [];
const serverRequests = [];

async function visitSubscreen(page, name, performActions = async () => {}) {
  await page.getByRole("button", { name }).click();
  await performActions();
  await pressButton(page, "Back");
}

async function visitPlaces(page) {
  await openTab(page, "Places");
  await pressButton(page, "Add a place");
  await locateSearchField(page).fill("Ocracoke");
  await pressButton(page, "Ocracoke, North Carolina, United States");
  await page.getByTestId("place-row").getByText("Ocracoke", { exact: true }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Our cottage");
  await chooseRadio(page, "Scene", "Beach");
  await visitSubscreen(page, "Tide station", () => page.getByText("No station").waitFor());
  await pressButton(page, "Back");
}

async function visitSettings(page) {
  await openTab(page, "Settings");
  await pressButton(page, "Restore purchase");
  await visitSubscreen(page, "Units and time", () => chooseRadio(page, "Temperature", "°C"));
  await visitSubscreen(page, "Widget setup", async () => {
    await pressButton(page, "Add widget");
    await pressButton(page, "Save widget");
  });
  await visitSubscreen(page, "Wallpaper studio", () =>
    visitSubscreen(page, "Save to Photos", () => page.getByText("Saved to Photos").waitFor()),
  );
  for (const name of ["Default scene", "Ambient brightness", "Privacy", "Attribution"]) {
    await visitSubscreen(page, name);
  }
}

async function visitEveryScreen(page, backend) {
  // Without a cache lifetime, the last refresh reaches the provider and its failure the log.
  await backend.updateControls({ weatherKit: { lifetimeMs: 0 } });
  await page.goto("/");
  await pressButton(page, "Use my location");
  await locateOnToday(page, "tide-line").waitFor();
  await dragLookAheadStrip(page, 0.5);
  await startAmbientMode(page);
  await pressButton(page, "Leave ambient mode");
  await visitPlaces(page);
  await visitSettings(page);
  await openTab(page, "Tides");
  await page.getByTestId("tide-summary").waitFor();
  await openTab(page, "Forecast");
  await backend.updateControls({ weatherKit: { fault: "403" } });
  await pressButton(page, "Refresh");
  await page.getByText("Can’t update").waitFor();
}

function listUnexpectedPaths(requests, allowedPaths) {
  return requests
    .map(({ url }) => url.pathname + url.search)
    .filter((path) => !allowedPaths.some((pattern) => pattern.test(path)));
}

function listCustomHeaders(requests) {
  const names = new Set(requests.flatMap(({ headers }) => Object.keys(headers)));
  return [...names].filter((name) => !STANDARD_HEADER.test(name));
}

function listOutgoingRequests() {
  return appRequests.filter(({ url }) => url.origin !== APP_ORIGIN);
}

// All tests read one recording of the requests, so they run in one worker.
test.describe.configure({ mode: "default" });

test.beforeAll(async ({ browser, backend }) => {
  test.setTimeout(240_000);
  // The provider stand-ins run in this process. Only the server's calls carry a token.
  subscribe("http.server.request.start", ({ request: { url, headers } }) => {
    if (headers.authorization) serverRequests.push({ url: new URL(url, SERVER_ORIGIN), headers });
  });
  const options = { geolocation: PRECISE_POSITION, permissions: ["geolocation"] };
  const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
  const requests = [];
  context.on("request", (request) => requests.push(request));

  await visitEveryScreen(await context.newPage(), backend);

  for (const request of requests) {
    const headers = await request.allHeaders();
    appRequests.push({ url: new URL(request.url()), method: request.method(), headers });
  }
  await context.close();
});

test("the app contacts only the server and NOAA", () => {
  const origins = new Set(listOutgoingRequests().map(({ url }) => url.origin));
  expect(origins).toEqual(new Set([SERVER_ORIGIN, NOAA_ORIGIN]));
});

test("the app's URLs hold only rounded coordinates, search text and station ids", () => {
  expect(listUnexpectedPaths(listOutgoingRequests(), ALLOWED_APP_PATHS)).toEqual([]);
});

test("the app sends no body", () => {
  expect(appRequests.filter(({ method }) => method !== "GET")).toEqual([]);
});

test("the app sends no cookie and no header of its own", () => {
  expect(listCustomHeaders(listOutgoingRequests())).toEqual([]);
});

test("the server passes only rounded coordinates and their zone to WeatherKit", () => {
  expect(listUnexpectedPaths(serverRequests, ALLOWED_SERVER_PATHS)).toEqual([]);
});

test("the server adds only its own token to a WeatherKit request", () => {
  expect(listCustomHeaders(serverRequests)).toEqual(["authorization"]);
});

test("the server logs a failure, but no coordinates, place or search text", ({ backend }) => {
  expect(backend.getServerLog()).toContain("HTTP 403");
  expect(backend.getServerLog()).not.toMatch(/44\.6|124\.0|35\.1|75\.9|Newport|Ocracoke|America/i);
});
