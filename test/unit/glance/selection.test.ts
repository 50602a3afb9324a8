import { describe, expect, test } from "vitest";
import { selectWidget } from "@/glance/reader/selection";
import { buildTestDocument, resolveSurface } from "@/test/support/glance";
import { DENVER, NEWPORT } from "@/test/support/seedPlaces";
import { DAY_MS } from "@/utils/time";

const NOW = Date.parse("2027-01-07T20:00Z");
const CONFIG = { family: "small", createdAt: "2027-01-01T00:00:00.000Z" } as const;

const document = await buildTestDocument({
  places: [DENVER, NEWPORT],
  now: NOW,
  preferences: { activePlaceId: NEWPORT.id },
  widgetConfigs: [
    { ...CONFIG, id: "bound", placeId: DENVER.id, sceneId: "desert" },
    { ...CONFIG, id: "following", placeId: "follow", sceneId: "follow" },
    { ...CONFIG, id: "orphaned", placeId: "deleted", sceneId: "follow" },
  ],
});

function resolveWidget(widgetId: string | null) {
  return resolveSurface("widget.small", document, NOW, selectWidget(document, widgetId));
}

describe("a widget", () => {
  test("shows the place and the scene of its configuration", () => {
    const { texts, drawing } = resolveWidget("bound");
    expect(texts).toContain("Denver");
    expect(drawing?.artId).toBe("desert");
  });

  test.each(["following", "orphaned", "unknown", null])("with id %s follows the app", (id) => {
    const { texts, drawing } = resolveWidget(id);
    expect(texts).toContain("Newport");
    expect(drawing?.artId).toBe("coastal");
  });

  test("is named after its place and scene", () => {
    expect(document.widgets[0]?.name).toBe("Denver · Desert");
  });
});

describe("the state", () => {
  test.each([
    ["Not synced yet", null, NOW],
    ["Unlock Ebbsky", { ...document, isPurchased: false }, NOW],
    ["No places yet", { ...document, places: [], activePlaceId: null }, NOW],
    ["Out of date", document, NOW + 8 * DAY_MS],
    ["Out of date", document, NOW - 2 * DAY_MS],
  ])('"%s" replaces all data', (title, stateDocument, now) => {
    const { texts, drawing } = resolveSurface("page.scene", stateDocument, now);
    expect(texts[0]).toBe(title);
    expect(texts.join()).not.toMatch(/Newport|°/);
    expect(drawing).toBeUndefined();
  });

  test("is ready seven days after a build just before midnight", async () => {
    const buildTime = Date.parse("2027-01-07T23:59-08:00");
    const lateDocument = await buildTestDocument({ places: [NEWPORT], now: buildTime });
    expect(
      resolveSurface("page.scene", lateDocument, buildTime + 7 * DAY_MS).drawing,
    ).toBeDefined();
  });
});
