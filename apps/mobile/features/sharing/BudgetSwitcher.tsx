import type { ReactElement } from "react";

import { AppText, Badge, ItemRow, RowGroup, Section } from "@/components/ui";
import { useBudgetList } from "@/store";

/** Renders nothing for a user with only their own budget. */
export function BudgetSwitcher(): ReactElement | null {
  const { budgets, switchBudget } = useBudgetList();
  if (budgets.length < 2) {
    return null;
  }
  return (
    <Section title="Your budgets">
      <RowGroup>
        {budgets.map(({ id, name, isOwner, isActive }) => (
          <ItemRow
            key={id}
            icon={isOwner ? "user" : "users"}
            title={name}
            caption={isOwner ? "Your own" : "Shared with you"}
            trailing={
              isActive ? (
                <Badge label="In use" tone="green" icon="check" />
              ) : (
                <AppText variant="label" color="accent">
                  Switch
                </AppText>
              )
            }
            onPress={isActive ? undefined : () => switchBudget(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
