import { describe, expect, test } from "vitest";
import { SCENE_IDS } from "@/almanac/sceneId";
import { BUDGETED_CROPS, getBudget, measureDrawingCost } from "@/dev/contactSheets/budgets";
import { SAMPLE_FRAMES } from "@/dev/contactSheets/samples";

describe.each(SCENE_IDS)("%s", (sceneId) => {
  test.each(BUDGETED_CROPS)("stays within the budget of the %s crop", (crop) => {
    const cost = measureDrawingCost(sceneId, SAMPLE_FRAMES[crop]);
    const budget = getBudget(SAMPLE_FRAMES[crop]);
    expect(cost.shapeCount).toBeLessThanOrEqual(budget.shapeCount);
    expect(cost.pathBytes).toBeLessThanOrEqual(budget.pathBytes);
  });
});
