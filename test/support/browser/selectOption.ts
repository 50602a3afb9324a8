import type { Page } from "@playwright/test";
import { chooseRadio, pressButton } from "./controls";

/** Opens the `SelectField` labeled `fieldLabel` and chooses an option. */
export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await pressButton(page, new RegExp(`^${fieldLabel} `));
  await chooseRadio(page, fieldLabel, optionLabel);
}
