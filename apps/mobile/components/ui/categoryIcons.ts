import type { Category } from "@paytide/shared";

import type { IconName } from "./Icon";

const CATEGORY_ICONS: Record<Category, IconName> = {
  Groceries: "shopping-basket",
  "Eating out": "cutlery",
  Fuel: "tachometer",
  Transport: "bus",
  Shopping: "shopping-bag",
  Health: "heartbeat",
  Entertainment: "ticket",
  Housing: "home",
  Utilities: "bolt",
  "Phone and internet": "phone",
  Insurance: "shield",
  Car: "car",
  Subscriptions: "play-circle",
  Loans: "bank",
  Kids: "child",
  Education: "graduation-cap",
  Pets: "paw",
  Travel: "plane",
  Transfer: "exchange",
  Other: "tag",
};

const iconsByCategory = new Map(Object.entries(CATEGORY_ICONS));

export function getCategoryIcon(category: string): IconName {
  return iconsByCategory.get(category) ?? CATEGORY_ICONS.Other;
}
