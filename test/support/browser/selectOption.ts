import type { Page } from "@playwright/test";

/** Opens the `SelectField` labelled `fieldLabel` and chooses an option. */
export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await page.getByRole("button", { name: new RegExp(`^${fieldLabel} `) }).click();
  await page.getByRole("dialog").getByText(optionLabel, { exact: true }).click();
}
