import type { ReminderItem } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { getCategoryIcon, ItemRow, MoneyText } from "@/components/ui";
import { useToday } from "@/store";

import { getItemCaption } from "./reminderDisplay";
import { getItemRoute } from "./reminderRoutes";

const ICONS = { setAside: "tint", lowBalance: "exclamation-triangle" } as const;

export function ReminderItemRow({ item }: { item: ReminderItem }): ReactElement {
  const today = useToday();
  const color = item.kind === "lowBalance" || item.dueDate < today ? "amber" : undefined;
  return (
    <ItemRow
      icon={item.kind === "bill" ? getCategoryIcon(item.category) : ICONS[item.kind]}
      iconColor={color}
      title={item.name}
      caption={getItemCaption(item, today)}
      trailing={<MoneyText amount={item.amount} color={color} />}
      onPress={() => router.navigate(getItemRoute(item))}
    />
  );
}
