import type { AppDriver } from "./AppDriver";
import { expect } from "./fixtures";

const dollarFormat = new Intl.NumberFormat("en-AU", { style: "currency", currency: "AUD" });

/** Independent of the app's formatter, so that no expected value passes through the code under test. */
export function formatDollars(dollars: number) {
  return dollarFormat.format(dollars).replace("-", "−");
}

export async function expectHomeFigures(
  app: AppDriver,
  expected: { balance: number; safeToSpend: number },
) {
  await app.openTab("Home");
  await expect(app.getText(/^Balance \$/)).toContainText(formatDollars(expected.balance));
  await expect(app.getControl("button", /^Safe to spend/)).toContainText(
    formatDollars(expected.safeToSpend),
  );
}

export interface CycleFigures {
  dates: string;
  pay: number;
  bills: number;
  closingBalance: number;
}

export async function expectCycleFigures(app: AppDriver, expected: CycleFigures) {
  const summary = app.page.getByTestId("cycle-summary");
  await expect(app.getText(expected.dates)).toBeVisible();
  await expect(summary).toContainText(`Income+${formatDollars(expected.pay)}`);
  await expect(summary).toContainText(`Bills${formatDollars(-expected.bills)}`);
  await expect(summary).toContainText(`${formatDollars(expected.closingBalance)}Opening balance`);
}
