import { test as base, expect, type Page } from "@playwright/test";

import { AppDriver } from "./AppDriver";
import { scaleText } from "./scaleText";

interface Fixtures {
  app: AppDriver;
  /** A second phone: its own browser context and local storage. */
  secondApp: AppDriver;
  /** Saves screenshots/<project>/<name>.png. */
  saveScreenshot: (name: string) => Promise<void>;
}

/** Provides a driver for `page`, and fails the test if the app threw an uncaught error. */
async function provideDriver(page: Page, runTest: (driver: AppDriver) => Promise<void>) {
  const uncaughtErrors: Error[] = [];
  page.on("pageerror", (error) => uncaughtErrors.push(error));
  await runTest(new AppDriver(page));
  expect(uncaughtErrors).toEqual([]);
}

const ANIMATION_DURATION_MS = 600;

export const test = base.extend<Fixtures>({
  app: ({ page }, runTest) => provideDriver(page, runTest),

  secondApp: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await provideDriver(await context.newPage(), runTest);
    await context.close();
  },

  saveScreenshot: async ({ page }, runTest, { project }) => {
    if (project.metadata.fontScale) {
      await page.addInitScript(scaleText, project.metadata.fontScale);
    }
    await runTest(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },
});

export { expect };
