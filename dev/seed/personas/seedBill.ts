import type { Bill, BillFrequency, Category, Cents, IsoDate } from "@paytide/shared";

type BillRow = [
  name: string,
  category: Category,
  amount: Cents,
  frequency: BillFrequency,
  nextDue: IsoDate,
  myShare?: number,
];

/** Returns the input of a bill record whose id is its name in kebab case. */
function buildSeedBill([
  name,
  category,
  amount,
  frequency,
  nextDue,
  myShare = 100,
]: BillRow): Partial<Bill> {
  const id = name.toLowerCase().replaceAll(" ", "-");
  return { id, name, category, amount, frequency, nextDue, shared: myShare < 100, myShare };
}

export function buildSeedBills(rows: BillRow[]): Partial<Bill>[] {
  return rows.map(buildSeedBill);
}
