import { listCategorySpending, type DateRange } from "@paytide/shared";
import { useMemo, useState, type ReactElement } from "react";

import { CATEGORY_OPTIONS } from "@/components/forms";
import { ItemRow, RowGroup, Section } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { CategoryCapRow } from "./CategoryCapRow";
import { CategoryCapSheet } from "./CategoryCapSheet";

export function CategoryCapsSection({ cycle }: { cycle: DateRange }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const [editedCategory, setEditedCategory] = useState<string | null>(null);

  const { categoryCaps } = budgetData;
  const editedCap = categoryCaps.find(({ category }) => category === editedCategory);
  const uncappedOptions = CATEGORY_OPTIONS.filter(
    ({ value }) => !categoryCaps.some(({ category }) => category === value),
  );
  const categorySpending = useMemo(
    () => listCategorySpending(budgetData, { ...cycle, today }),
    [budgetData, cycle, today],
  );
  const addAction = { label: "Add cap", onPress: () => setIsAdding(true) };

  return (
    <Section title="Spending caps" action={uncappedOptions.length > 0 ? addAction : undefined}>
      <RowGroup>
        {categoryCaps.length === 0 && (
          <ItemRow
            icon="sliders"
            title="No caps yet"
            caption="Set a limit for groceries, fuel or eating out"
            hasChevron
            onPress={addAction.onPress}
          />
        )}
        {categorySpending.map(
          ({ category, spentAmount, cap }) =>
            cap && (
              <CategoryCapRow
                key={category}
                category={category}
                spentAmount={spentAmount}
                cap={cap}
                onPress={() => setEditedCategory(category)}
              />
            ),
        )}
      </RowGroup>
      {isAdding && (
        <CategoryCapSheet categoryOptions={uncappedOptions} onClose={() => setIsAdding(false)} />
      )}
      {editedCap && <CategoryCapSheet cap={editedCap} onClose={() => setEditedCategory(null)} />}
    </Section>
  );
}
