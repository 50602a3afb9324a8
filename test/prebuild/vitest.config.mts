import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/prebuild/*.test.ts"],
    globalSetup: "test/prebuild/globalSetup.ts",
    testTimeout: 120_000,
  },
});
