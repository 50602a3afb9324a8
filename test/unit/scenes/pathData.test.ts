import { describe, expect, test } from "vitest";
import { smoothOutline } from "@/scenes/kit/edges";
import { parseOutline } from "@/scenes/kit/outline";
import { createRect } from "@/scenes/kit/primitives";
import { cullOutline, formatOutline } from "@/scenes/pathData";

describe("parseOutline", () => {
  test("rejects an unsupported command", () => {
    expect(() => parseOutline("M0 0C1 1 2 2 3 3")).toThrow("only the commands M, L, Q and Z");
  });

  test("rejects an incomplete curve", () => {
    expect(() => parseOutline("M0 0Q1 1")).toThrow("incomplete coordinate list");
  });
});

describe("formatOutline", () => {
  test("writes every command letter", () => {
    expect(formatOutline(parseOutline("M0 0 9-2Q12 8 4 9"))).toBe("M0 0L9 -2Q12 8 4 9Z");
  });

  test("reverses a counterclockwise outline", () => {
    expect(formatOutline(parseOutline("M0 0 0 4 4 0"))).toBe("M4 0L0 4L0 0Z");
  });

  test("passes midway between adjacent controls", () => {
    expect(formatOutline(smoothOutline(createRect(0, 0, 2, 2)))).toBe(
      "M0 1Q0 0 1 0Q2 0 2 1Q2 2 1 2Q0 2 0 1Z",
    );
  });
});

describe("cullOutline", () => {
  const box = { left: 0, top: 0, right: 10, bottom: 10 };

  test("removes an outline beside the box", () => {
    expect(cullOutline(createRect(11, 0, 5, 5), box)).toEqual([]);
  });

  test("keeps an outline that encloses the box", () => {
    const outline = createRect(-5, -5, 20, 20);
    expect(cullOutline(outline, box)).toEqual(outline);
  });

  test("shortens a run of points beside the box to its two ends", () => {
    expect(cullOutline(parseOutline("M5 1 12 2 30 4 20 6 12 8 5 9"), box)).toEqual(
      parseOutline("M5 1 12 2 12 8 5 9"),
    );
  });
});
