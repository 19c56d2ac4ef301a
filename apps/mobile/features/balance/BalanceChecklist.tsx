import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { FieldFrame } from "@/components/forms";
import { Icon, ItemRow, MoneyText, RowGroup, Touchable } from "@/components/ui";
import { useToday } from "@/store";

import { describeChecklistItem } from "./balanceDisplay";
import type { BalanceForm } from "./useBalanceForm";

/** Asks which of the pays and bills around today the entered balance already reflects. */
export function BalanceChecklist({
  form,
  checklist,
}: Pick<BalanceForm, "form" | "checklist">): ReactElement | null {
  const today = useToday();
  const { field } = useController({ control: form.control, name: "selectedEventIds" });
  if (checklist.length === 0) {
    return null;
  }

  return (
    <FieldFrame label="Tick what has already gone through">
      <RowGroup>
        {checklist.map((item) => {
          const { id, name, amount } = item.event;
          const isSelected = field.value.includes(id);
          const otherIds = field.value.filter((selectedId) => selectedId !== id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected ? otherIds : [...otherIds, id])}
            >
              <ItemRow
                leading={
                  <Icon
                    name={isSelected ? "check-circle" : "circle-thin"}
                    size={26}
                    color={isSelected ? "accent" : "muted"}
                  />
                }
                title={name}
                caption={describeChecklistItem(item, { isSelected, today })}
                trailing={<MoneyText amount={amount} showPlusSign />}
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </FieldFrame>
  );
}
