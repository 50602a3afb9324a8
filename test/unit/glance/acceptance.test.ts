import { expect, test } from "vitest";
import { acceptDocument } from "@/glance/reader/acceptance";
import { buildTestDocument } from "@/test/support/glance";
import { NEWPORT } from "@/test/support/seedPlaces";

const NOW = Date.parse("2027-01-07T20:00Z");
const stored = { ...(await buildTestDocument({ places: [NEWPORT], now: NOW })), counter: 5 };

function encodeDocument(changes: object) {
  return JSON.stringify({ ...stored, counter: 6, ...changes });
}

test("the first document is accepted whole", () => {
  expect(acceptDocument(JSON.stringify(stored), null)).toEqual(JSON.parse(JSON.stringify(stored)));
});

test("a higher counter replaces the stored document", () => {
  expect(acceptDocument(encodeDocument({ counter: 6 }), stored)?.counter).toBe(6);
});

test("another install replaces the stored document at any counter", () => {
  const json = encodeDocument({ installId: "reinstalled", counter: 1 });
  expect(acceptDocument(json, stored)?.installId).toBe("reinstalled");
});

test.each([
  ["an equal counter", encodeDocument({ counter: 5 })],
  ["a lower counter", encodeDocument({ counter: 4 })],
  ["an unknown version", encodeDocument({ version: 2 })],
  ["truncated JSON", encodeDocument({}).slice(0, -100)],
  ["a place without tracks", encodeDocument({ places: [{ id: "newport", name: "Newport" }] })],
])("a document with %s is rejected", (_, json) => {
  expect(acceptDocument(json, stored)).toBeNull();
});
