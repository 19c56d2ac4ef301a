import { addDays } from "@paytide/shared";
import type { Route } from "@playwright/test";

import { buildBudgetData } from "../builders";
import {
  expectRemainingCount,
  getServerDate,
  openAssistant,
  sendQuestion,
  sendRemainingMessages,
} from "./support/assistantSteps";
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

test("an answer matches Home while a new expense is still being sent", async ({ app, page }) => {
  const today = getServerDate();
  const budget = { startingBalance: 100_000, balanceDate: addDays(today, -1) };
  const settings = { bufferAmount: 10_000 };
  await app.startWithAccount({ today, settings, budgetData: buildBudgetData({ budget }) });
  const editRoute = new Promise<Route>((resolve) => void page.route("**/applyEdits", resolve));
  await app.pressButton("Add expense");
  await app.fillField("Amount", "40");
  await app.pressButton("Save");
  await expect(app.getText("about $28 a day")).toBeVisible();
  await app.openTab("Assistant");

  await sendQuestion(app, "What can I spend?");
  await (await editRoute).continue();

  await expect(app.getText(/^You can spend \$860 .* about \$28 a day/)).toBeVisible({
    timeout: 30_000,
  });
});

test("a savings answer prefills a set-aside", async ({ app }) => {
  await openAssistant(app);

  await app.pressButton(/^Help me save/);
  await app.pressButton("Create this set-aside");
  await app.pressButton("Save");

  await app.pressButton("See this set-aside");
  await expect(app.getText("Holiday")).toBeVisible();
  await expect(app.getText(/of \$2,000/)).toBeVisible();
});

test("a purchase answer opens as a simulation", async ({ app }) => {
  await openAssistant(app);

  await app.pressButton("Can I afford a $1,200 laptop?");
  await app.pressButton("Try as a simulation");

  await expect(app.getControl("heading", "Laptop")).toBeVisible();
});

test("the thread and the draft survive a restart without a connection", async ({ app, page }) => {
  await openAssistant(app);
  await sendQuestion(app, "Which bills are due?");
  await expectRemainingCount(app, 9);
  await app.fillField("Message", "Can I afford");

  await page.route("**/getChatThread", (route) => route.abort());
  await page.reload();
  await app.openTab("Assistant");
  await app.setOffline(true);

  await expect(app.getText("Needs connection")).toBeVisible();
  await expect(app.getText(/^You have .* due by/)).toBeVisible();
  await expect(app.getField("Message")).toHaveValue("Can I afford");
  await expect(app.getControl("button", "Send")).toBeDisabled();
});
