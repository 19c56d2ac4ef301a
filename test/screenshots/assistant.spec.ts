import {
  expectRemainingCount,
  openAssistant,
  sendQuestion,
  sendRemainingMessages,
} from "../e2e/support/assistantSteps";
import { test } from "../e2e/support/fixtures";

test("a student's conversation", async ({ app, page, saveScreenshot }) => {
  test.slow();
  await openAssistant(app);
  await saveScreenshot("assistant-empty");
  await app.pressButton("See what's shared");
  await saveScreenshot("assistant-shared-data");
  await app.pressButton("Got it");

  await app.pressButton(/^What can I spend/);
  await expectRemainingCount(app, 9);
  await saveScreenshot("assistant-safe-to-spend");
  await app.pressButton("Save for a holiday");
  await expectRemainingCount(app, 8);
  await saveScreenshot("assistant-set-aside");
  await sendQuestion(app, "Can I afford a $1,250,000 four-bedroom house near Scarborough beach?");
  await expectRemainingCount(app, 7);
  await saveScreenshot("assistant-simulation");

  await page.route(
    "**/assistantReply",
    async (route) => {
      await saveScreenshot("assistant-typing");
      await route.abort();
    },
    { times: 1 },
  );
  await sendQuestion(app, "Where is my money going?");
  await app.getControl("button", "Retry").waitFor();
  await saveScreenshot("assistant-failed");
  await app.pressButton("Retry");
  await expectRemainingCount(app, 6);
  await app.setOffline(true);
  await saveScreenshot("assistant-offline");
  await app.setOffline(false);

  await sendRemainingMessages(app, 6);
  await saveScreenshot("assistant-limit");
  await sendQuestion(app, "One more?");
  await saveScreenshot("assistant-paywall");
});
