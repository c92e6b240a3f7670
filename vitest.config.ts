import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // `*.test.tsx` files are screen tests, which Jest runs under the iOS and Android presets.
    include: ["{apps,packages,locales,dev,bench,test}/**/*.test.ts"],
    setupFiles: ["test/support/seed-property-tests.ts"],
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
