import type { AppDriver } from "./AppDriver";
import { expect } from "./fixtures";

export async function addSuggestedBill(
  app: AppDriver,
  bill: { name: string; amount: string; nextDue: string },
) {
  await app.pressButton(bill.name);
  await app.fillField("Amount", bill.amount);
  await app.pickDate("Next due date", bill.nextDue);
  await app.pressButton("Save");
  await expect(app.getControl("dialog", bill.name)).toBeHidden();
}

/** Changes one field of a bill without past payments, and returns to the Bills tab. */
export async function editBill(
  app: AppDriver,
  name: string,
  field: { label: string; text: string },
) {
  await app.openTab("Bills");
  await app.pressButton(new RegExp(`^${name}`));
  await app.pressButton("Edit bill");
  await app.fillField(field.label, field.text);
  await app.pressButton("Save");
  await expect(app.getField(field.label)).toBeHidden();
  await app.pressButton("Back");
}
