import { z } from "zod";

import { centsSchema, nameSchema, type WithId } from "./primitives";

/** The categories that forms offer. A stored `category` is its label, and may be any name. */
export const CATEGORIES = [
  "Groceries",
  "Eating out",
  "Fuel",
  "Transport",
  "Shopping",
  "Health",
  "Entertainment",
  "Housing",
  "Utilities",
  "Phone and internet",
  "Insurance",
  "Car",
  "Subscriptions",
  "Loans",
  "Kids",
  "Education",
  "Pets",
  "Travel",
  "Transfer",
  "Other",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const DEFAULT_CATEGORY: Category = "Other";

export const categoryCapSchema = z.object({
  category: nameSchema,
  /** The cap for one pay cycle. */
  amount: centsSchema,
});
export type CategoryCap = WithId<z.infer<typeof categoryCapSchema>>;

/** Deterministic, so that two devices that cap the same category edit one record. */
export function getCategoryCapId(category: string): string {
  return `cap_${category.toLowerCase().replace(/[^a-z0-9]+/g, "-")}`;
}
