import type { BalanceChecklistItem } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { FieldFrame } from "@/components/forms";
import { Icon, ItemRow, MoneyText, RowGroup, TextButton, Touchable } from "@/components/ui";
import { useToday } from "@/store";

import { describeChecklistItem, listVisibleChecklistItems } from "./balanceDisplay";
import type { BalanceForm } from "./useBalanceForm";

/** The checklist is inside a form's scroll view, where a list cannot be virtualised. */
const PAGE_SIZE = 10;

/** Asks which of the pays and bills around today the entered balance already reflects. */
export function BalanceChecklist({
  form,
  checklist,
}: Pick<BalanceForm, "form" | "checklist">): ReactElement | null {
  const { field } = useController({ control: form.control, name: "selectedEventIds" });
  const [itemCount, setItemCount] = useState(PAGE_SIZE);
  if (checklist.length === 0) {
    return null;
  }
  const visibleItems = listVisibleChecklistItems(checklist, itemCount);
  const hiddenCount = checklist.length - visibleItems.length;

  function toggleEvent(eventId: string): void {
    const otherIds = field.value.filter((id) => id !== eventId);
    field.onChange(field.value.includes(eventId) ? otherIds : [...otherIds, eventId]);
  }

  return (
    <FieldFrame label="Tick what has already gone through">
      <RowGroup>
        {visibleItems.map((item) => (
          <ChecklistRow
            key={item.event.id}
            item={item}
            isSelected={field.value.includes(item.event.id)}
            onPress={() => toggleEvent(item.event.id)}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <TextButton
          label={`Show more (${hiddenCount})`}
          onPress={() => setItemCount(itemCount + PAGE_SIZE)}
        />
      )}
    </FieldFrame>
  );
}

interface ChecklistRowProps {
  item: BalanceChecklistItem;
  isSelected: boolean;
  onPress: () => void;
}

function ChecklistRow({ item, isSelected, onPress }: ChecklistRowProps): ReactElement {
  const today = useToday();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <ItemRow
        leading={
          <Icon
            name={isSelected ? "check-circle" : "circle-thin"}
            size={26}
            color={isSelected ? "accent" : "muted"}
          />
        }
        title={item.event.name}
        caption={describeChecklistItem(item, { isSelected, today })}
        trailing={<MoneyText amount={item.event.amount} showPlusSign />}
      />
    </Touchable>
  );
}
