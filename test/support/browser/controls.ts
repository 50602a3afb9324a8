import type { Page } from "@playwright/test";

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Clicks the option's text, because its input element is visually hidden. */
export async function chooseRadio(page: Page, groupName: string, optionLabel: string) {
  const group = page.getByRole("radiogroup", { name: groupName });
  await group.getByText(optionLabel, { exact: true }).click();
}

export function locateListItems(page: Page, listName: string) {
  return page.getByRole("list", { name: listName }).getByRole("listitem");
}
