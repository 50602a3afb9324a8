import type { Page } from "@playwright/test";

/** Locates an element of the active place's page; its neighbors are mounted too. */
export function locateOnToday(page: Page, testId: string | RegExp) {
  return page.getByTestId("today-page").getByTestId(testId);
}

async function movePointerToScene(page: Page, xFraction: number, steps = 1) {
  const { width, height } = await page.getByTestId("scene-gestures").boundingBox();
  await page.mouse.move(width * xFraction, height * 0.6, { steps });
}

export async function waitUntilPagerSettled(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('[data-testid="today-page"]').getBoundingClientRect().x === 0,
  );
}

export async function swipeScene(page: Page, direction: "left" | "right") {
  await movePointerToScene(page, direction === "left" ? 0.8 : 0.2);
  await page.mouse.down();
  await movePointerToScene(page, direction === "left" ? 0.2 : 0.8, 12);
  await page.mouse.up();
  await waitUntilPagerSettled(page);
}

export async function tapScene(page: Page) {
  await movePointerToScene(page, 0.5);
  await Promise.all([page.mouse.down(), page.mouse.up()]);
}

export async function startAmbientMode(page: Page) {
  await movePointerToScene(page, 0.5);
  await page.mouse.down();
  await page.getByTestId("ambient-overlay").waitFor();
  await page.mouse.up();
}

/** Drags the look-ahead strip from its start to `fraction` of its width. */
export async function dragLookAheadStrip(page: Page, fraction: number, steps = 5) {
  const { x, y, width, height } = await page
    .getByRole("slider", { name: "Look ahead" })
    .boundingBox();
  await page.mouse.move(x + 1, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps });
  await page.mouse.up();
}
