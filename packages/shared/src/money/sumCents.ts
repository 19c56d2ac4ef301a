import type { Cents } from "../model";

export function sumCents<Item>(items: readonly Item[], getAmount: (item: Item) => Cents): Cents {
  return items.reduce((total, item) => total + getAmount(item), 0);
}

/** Unlike the unary minus, never returns −0. */
export function negateCents(amount: Cents): Cents {
  return 0 - amount;
}
