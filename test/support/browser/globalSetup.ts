import { prepareWebExport } from "./appExport";
import { findChromium } from "./chromium";

export default async function setUpTestRun() {
  // Reports a missing browser before the export, which takes much longer.
  findChromium();
  await prepareWebExport();
}
