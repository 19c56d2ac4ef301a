import { CATEGORIES } from "@paytide/shared";

import { getCategoryIcon, type SelectOption } from "../ui";

export const CATEGORY_OPTIONS: SelectOption<string>[] = CATEGORIES.map((category) => ({
  value: category,
  label: category,
  icon: getCategoryIcon(category),
}));
