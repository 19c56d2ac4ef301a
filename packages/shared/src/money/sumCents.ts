import type { Cents } from "../model";

export function sumCents<Item>(items: readonly Item[], getAmount: (item: Item) => Cents): Cents {
  return items.reduce((total, item) => total + getAmount(item), 0);
}
