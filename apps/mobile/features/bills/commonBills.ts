import type { BillFrequency, Category } from "@paytide/shared";

export interface CommonBill {
  name: string;
  category: Category;
  frequency: BillFrequency;
}

const COMMON_BILLS: readonly CommonBill[] = [
  { name: "Rent", category: "Housing", frequency: "weekly" },
  { name: "Mortgage", category: "Housing", frequency: "fortnightly" },
  { name: "Electricity", category: "Utilities", frequency: "quarterly" },
  { name: "Phone", category: "Phone and internet", frequency: "monthly" },
  { name: "Internet", category: "Phone and internet", frequency: "monthly" },
  { name: "Car rego", category: "Car", frequency: "yearly" },
  { name: "Car insurance", category: "Insurance", frequency: "monthly" },
  { name: "Car loan", category: "Loans", frequency: "fortnightly" },
  { name: "Health cover", category: "Insurance", frequency: "monthly" },
  { name: "Gas", category: "Utilities", frequency: "quarterly" },
  { name: "Water", category: "Utilities", frequency: "quarterly" },
  { name: "Council rates", category: "Housing", frequency: "quarterly" },
  { name: "Childcare", category: "Kids", frequency: "weekly" },
  { name: "Streaming", category: "Subscriptions", frequency: "monthly" },
  { name: "Gym", category: "Health", frequency: "fortnightly" },
];

/** Lists the common bills whose names `bills` do not have yet. */
export function listSuggestedBills(bills: readonly { name: string }[]): CommonBill[] {
  const usedNames = new Set(bills.map(({ name }) => name.toLowerCase()));
  return COMMON_BILLS.filter(({ name }) => !usedNames.has(name.toLowerCase()));
}
