import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, inject, test } from "vitest";
import { listLinkedModules } from "./autolinking";

const [release, dev] = inject("roots");

test("iOS links the glance module", () => {
  const moduleNames = listLinkedModules(release.directory, "ios").map((directory) =>
    path.basename(directory),
  );
  expect(moduleNames).toContain("glance-link");
});

test.each(["ios", "android"] as const)(
  "the dev root links every release module on %s",
  (platform) => {
    expect(listLinkedModules(dev.directory, platform)).toEqual(
      expect.arrayContaining(listLinkedModules(release.directory, platform)),
    );
  },
);

test.each(Object.entries(inject("originalConfigFiles")))(
  "prebuild does not edit %s",
  (file, expected) => {
    expect(readFileSync(path.join(release.directory, file), "utf8")).toBe(expected);
  },
);
