import {
  expectRemainingCount,
  openAssistant,
  sendQuestion,
  sendRemainingMessages,
} from "./assistantSteps";
import { expect, test } from "./support/fixtures";

test("a free user's 11th message opens the upgrade prompt and is not sent", async ({
  app,
  page,
}) => {
  await openAssistant(app);
  await sendRemainingMessages(app, 10);
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await sendQuestion(app, "One more?");

  await expect(app.getControl("dialog", "Keep the conversation going")).toBeVisible();
  await app.pressButton("Close");
  await expect(app.getField("Message")).toHaveValue("One more?");
  expect(requestUrls.filter((url) => url.endsWith("/assistantReply"))).toEqual([]);
});

test("a savings answer prefills a set-aside", async ({ app }) => {
  await openAssistant(app);

  await app.pressButton(/^Help me save/);
  await app.pressButton("Create this set-aside");
  await app.pressButton("Save");

  await app.openFromMore("Set-asides");
  await expect(app.getText("Holiday")).toBeVisible();
  await expect(app.getText(/of \$2,000/)).toBeVisible();
});

test("a purchase answer opens as a simulation", async ({ app }) => {
  await openAssistant(app);

  await app.pressButton("Can I afford a $1,200 laptop?");
  await app.pressButton("Try as a simulation");

  await expect(app.getControl("heading", "Laptop")).toBeVisible();
});

test("the thread and the draft survive a restart without a connection", async ({
  app,
  page,
  context,
}) => {
  await openAssistant(app);
  await sendQuestion(app, "Which bills are due?");
  await expectRemainingCount(app, 9);
  await app.fillField("Message", "Can I afford");

  await page.route("**/getChatThread", (route) => route.abort());
  await page.reload();
  await app.openTab("Assistant");
  await context.setOffline(true);

  await expect(app.getText("Needs connection")).toBeVisible();
  await expect(app.getText(/^You have .* due by/)).toBeVisible();
  await expect(app.getField("Message")).toHaveValue("Can I afford");
  await expect(app.getControl("button", "Send")).toBeDisabled();
});
