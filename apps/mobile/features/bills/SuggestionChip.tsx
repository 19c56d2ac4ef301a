import type { ReactElement } from "react";

import { Chip, getCategoryIcon } from "@/components/ui";

import type { CommonBill } from "./commonBills";

interface SuggestionChipProps {
  bill: CommonBill;
  onSelect: (bill: CommonBill) => void;
}

export function SuggestionChip({ bill, onSelect }: SuggestionChipProps): ReactElement {
  return (
    <Chip label={bill.name} icon={getCategoryIcon(bill.category)} onPress={() => onSelect(bill)} />
  );
}
