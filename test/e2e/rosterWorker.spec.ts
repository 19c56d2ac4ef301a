import { registerAccount } from "./support/accountSteps";
import { addSuggestedBill } from "./support/billSteps";
import {
  expectCycleFigures,
  expectHomeFigures,
  formatDollars,
  type CycleFigures,
} from "./support/figureAssertions";
import { expect, test } from "./support/fixtures";

// Every expected value is in dollars, and is arithmetic on this calendar instead of an engine call.
//
// Shifts  4–17 Jan, 25 Jan–7 Feb, 15–28 Feb, 8–21 Mar, 29 Mar–11 Apr
// Pay     fortnightly from Thu 21 Jan, for the shifts up to four days earlier
// Rent    each Friday from 15 Jan
// Gym     every second Tuesday from 12 Jan
// Phone   31 Jan, 28 Feb, 31 Mar
const SHIFT_RATE = 400;
const RENT = 600;
const NEW_RENT = 650;
const GYM = 40;
const PHONE = 80;
const BUFFER = 500;

/** Latest first. The cycles of 18 Feb and 21 Jan also hold balance updates, and the latter an expense. */
const EXPECTED_CYCLES: CycleFigures[] = [
  {
    dates: "30 Mar – 12 Apr",
    pay: 9 * SHIFT_RATE,
    bills: 2 * NEW_RENT + PHONE,
    closingBalance: 8880 + 3600 - 1380,
  },
  {
    dates: "16 – 29 Mar",
    pay: 5 * SHIFT_RATE,
    bills: 2 * NEW_RENT,
    closingBalance: 8180 + 2000 - 1300,
  },
  {
    dates: "4 – 15 Mar",
    pay: 9 * SHIFT_RATE,
    bills: 2 * NEW_RENT + GYM,
    closingBalance: 5920 + 3600 - 1340,
  },
  {
    dates: "18 Feb – 3 Mar",
    pay: 7 * SHIFT_RATE,
    bills: RENT + NEW_RENT + GYM + PHONE,
    closingBalance: 6889.5 + 2800 - 1370 - 2399.5,
  },
  {
    dates: "4 – 17 Feb",
    pay: 7 * SHIFT_RATE,
    bills: 2 * RENT + GYM,
    closingBalance: 5329.5 + 2800 - 1240,
  },
  {
    dates: "21 Jan – 3 Feb",
    pay: 16 * SHIFT_RATE,
    bills: 2 * RENT + GYM + PHONE,
    closingBalance: 2360 + 6400 - 1320 - 260 - 1850.5,
  },
];

test("a roster worker's figures stay right through three months of changes", async ({ app }) => {
  test.slow();

  await test.step("11 Jan: registers, and enters a balance, a roster and three bills", async () => {
    await registerAccount(app, { today: "2027-01-11" });
    await app.fillField("Bank balance", "3,000");
    await app.fillField("Buffer", "500");
    await app.pressButton("Continue");
    await app.selectChip("Roster");
    await app.fillField("Name", "Mine site");
    await app.selectChip("2:1 weeks");
    await app.fillField("Take-home per shift", "400");
    await app.pickDate("First day on", "2027-01-04");
    await app.pickDate("Next pay date", "2027-01-21");
    await app.fillField("Paid in arrears by", "4");
    await app.pressButton("Save");
    await app.pressButton("Continue");
    await addSuggestedBill(app, { name: "Rent", amount: "600", nextDue: "2027-01-15" });
    await addSuggestedBill(app, { name: "Gym", amount: "40", nextDue: "2027-01-12" });
    await addSuggestedBill(app, { name: "Phone", amount: "80", nextDue: "2027-01-31" });
    await app.pressButton("Continue");
    await expect(app.getText(/^Step 4 of 5/)).toBeVisible();
    await app.pressButton("Skip");
    await app.pressButton("Finish");

    await expectHomeFigures(app, { balance: 3000, safeToSpend: 3000 - RENT - GYM - BUFFER });
  });

  await test.step("18 Jan: two overtime shifts raise the next pay", async () => {
    await app.launchOnDate("2027-01-18");
    await expectHomeFigures(app, { balance: 3000 - RENT - GYM, safeToSpend: 2360 - BUFFER });

    await app.openTab("Forecast");
    await app.pressButton(/ pay on Thu 21 Jan$/);
    await app.pressButton("+ 1 shift");
    await app.pressButton("+ 1 shift");
    await app.fillField("Note", "Overtime");
    await app.pressButton("Save");

    await expect(app.page.getByTestId("selected-day")).toContainText(
      formatDollars(2360 + (14 + 2) * SHIFT_RATE),
    );
  });

  await test.step("21 Jan: a balance entered on payday counts that pay once", async () => {
    await app.launchOnDate("2027-01-21");

    await app.pressButton("Update balance");
    await app.fillField("Bank balance", "8,500");
    await expect(app.getText(`${formatDollars(8760 - 8500)} less than expected`)).toBeVisible();
    await app.pressButton("Save");

    await expectHomeFigures(app, {
      balance: 8500,
      safeToSpend: 8500 - 2 * RENT - GYM - PHONE - BUFFER,
    });
  });

  await test.step("1 Feb: flights for a holiday lower the balance", async () => {
    await app.launchOnDate("2027-02-01");

    await app.pressButton("Add expense");
    await app.fillField("Amount", "1,850.50");
    await app.pressButton("Save");

    await expectHomeFigures(app, {
      balance: 8500 - 2 * RENT - GYM - PHONE - 1850.5,
      safeToSpend: 5329.5 - BUFFER,
    });
  });

  await test.step("1 Feb: five shifts of unpaid leave lower the pay of 4 Mar", async () => {
    await app.openFromMore("Leave planner");

    await app.pressButton(/^Monday 22 Feb/);
    await app.pressButton(/^Friday 26 Feb/);
    await app.selectChip("Unpaid");

    const draft = app.page.getByTestId("leave-draft");
    await expect(draft).toContainText(
      `Pay on 4 Mar${formatDollars(14 * SHIFT_RATE)} →${formatDollars((14 - 5) * SHIFT_RATE)}`,
    );
    await expect(draft).toContainText(
      formatDollars(5329.5 + (7 + 7 + 9) * SHIFT_RATE - 4 * RENT - 2 * GYM - PHONE),
    );
    await app.pressButton("Save leave");
    await expect(app.getText("Leave saved")).toBeVisible();
  });

  await test.step("22 Feb: a rent rise leaves the rent already paid unchanged", async () => {
    await app.launchOnDate("2027-02-22");

    await app.openTab("Bills");
    await app.pressButton(/^Rent/);
    await app.pressButton("Edit bill");
    await app.fillField("Amount", "650");
    await app.pressButton("Save");
    await app.pressButton("From today");
    await expect(app.getText("Bill saved")).toBeVisible();
    await app.pressButton("Back");

    await expectHomeFigures(app, {
      balance: 5329.5 + (7 + 7) * SHIFT_RATE - 3 * RENT - GYM,
      safeToSpend: 9089.5 - NEW_RENT - GYM - PHONE - BUFFER,
    });
  });

  await test.step("24 Feb: a balance that includes Friday's rent, paid early", async () => {
    await app.launchOnDate("2027-02-24");

    await app.pressButton("Update balance");
    await app.fillField("Bank balance", "6,000");
    await app.getControl("checkbox", /Rent/).click();
    const difference = 9089.5 - GYM - NEW_RENT - 6000;
    await expect(app.getText(`${formatDollars(difference)} less than expected`)).toBeVisible();
    await app.pressButton("Save");

    await expectHomeFigures(app, { balance: 6000, safeToSpend: 6000 - PHONE - BUFFER });
  });

  await test.step("8 Mar: payday moves to Tuesday, and each shift is still paid once", async () => {
    await app.launchOnDate("2027-03-08");

    await app.openFromMore("Income");
    await app.pressButton(/^Mine site/);
    await app.pressButton("Edit income");
    await app.pickDate("Next pay date", "2027-03-16");
    await app.pressButton("Save");
    await app.pressButton("From today");

    await expect(app.getControl("button", /shifts/)).toContainText([
      `Tue 16 Mar5 shifts · 1 – 12 Mar+${formatDollars(5 * SHIFT_RATE)}`,
      `Tue 30 Mar9 shifts · 13 – 26 Mar+${formatDollars(9 * SHIFT_RATE)}`,
      `Tue 13 Apr12 shifts · 27 Mar – 9 Apr+${formatDollars(12 * SHIFT_RATE)}`,
    ]);
    await app.pressButton("Back");
    await app.pressButton("Back");
    await expectHomeFigures(app, {
      balance: 6000 - PHONE + 9 * SHIFT_RATE - NEW_RENT,
      safeToSpend: 8870 - GYM - NEW_RENT - BUFFER,
    });
  });

  await test.step("22 Mar: the deleted gym bill keeps its past payments only", async () => {
    await app.launchOnDate("2027-03-22");

    await app.openTab("Bills");
    await app.pressButton(/^Gym/);
    await app.pressButton("Delete");
    await app.pressButton("Delete from today");

    await expectHomeFigures(app, {
      balance: 8870 + 5 * SHIFT_RATE - GYM - 2 * NEW_RENT,
      safeToSpend: 9530 - NEW_RENT - BUFFER,
    });
  });

  await test.step("11 Apr: the balance matches the bank's", async () => {
    await app.launchOnDate("2027-04-11");

    await app.pressButton("Update balance");
    await app.fillField("Bank balance", String(9530 + 9 * SHIFT_RATE - 3 * NEW_RENT - PHONE));
    await expect(app.getText("Matches to the cent")).toBeVisible();
    await app.pressButton("Save");

    await expectHomeFigures(app, { balance: 11_100, safeToSpend: 11_100 - BUFFER });
  });

  await test.step("11 Apr: each past pay cycle shows what happened in it", async () => {
    await app.openFromMore("Pay cycle");

    for (const expectedCycle of EXPECTED_CYCLES) {
      await expectCycleFigures(app, expectedCycle);
      await app.pressButton("Previous cycle");
    }
  });
});
