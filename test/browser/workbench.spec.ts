import { expect, test } from "./fixtures";

test("the workbench sets the stand-in's condition", async ({ page, app, backend }) => {
  await app.open("/workbench#Stand-ins");
  const snowOption = page.getByRole("radio", { name: "Snow", exact: true });
  await snowOption.click();

  await expect(snowOption).toBeChecked();
  expect((await backend.getState()).weatherKit.conditionCode).toBe("Snow");
});

test("the workbench shows a fault that is already set", async ({ page, app, backend }) => {
  await backend.updateControls({ noaa: { fault: "500" } });
  await app.open("/workbench#Stand-ins");

  const noaaFaults = page.getByRole("radiogroup", { name: "NOAA fault" });
  await expect(noaaFaults.getByRole("radio", { checked: true })).toHaveText("500");
});
