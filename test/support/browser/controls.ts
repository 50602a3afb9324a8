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

/** Opens the `SelectField` labeled `fieldLabel` and chooses an option. */
export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await pressButton(page, new RegExp(`^${fieldLabel} `));
  await chooseRadio(page, fieldLabel, optionLabel);
}

export function locateListItems(page: Page, listName: string) {
  return page.getByRole("list", { name: listName }).getByRole("listitem");
}

export function locateSearchField(page: Page) {
  return page.getByRole("textbox", { name: "City or town" });
}

export function locateDialogs(page: Page) {
  return page.getByRole("dialog").or(page.getByRole("alertdialog"));
}
