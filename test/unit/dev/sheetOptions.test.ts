import { expect, test } from "vitest";
import { parseOptions } from "@/dev/contactSheets/options";

test("an option overrides its preset", () => {
  expect(parseOptions(["--preset", "weather", "--light", "dusk,night"])).toMatchObject({
    name: "weather",
    light: ["dusk", "night"],
  });
});

test("--help is accepted", () => {
  expect(parseOptions(["--help"]).help).toBe(true);
});

test.each([
  ["--light", "noon"],
  ["--tide", "2"],
  ["--scale", "0"],
  ["--preset", "all"],
  ["--color", "red"],
])("%s %s is rejected by name", (option, value) => {
  expect(() => parseOptions([option, value])).toThrow(option);
});
