import {
  formatDateFromToday,
  isBillUnpaid,
  listLinkableBills,
  type BillEvent,
  type IsoDate,
} from "@paytide/shared";
import { useMemo, useState, type ReactElement } from "react";

import {
  Button,
  Column,
  getCategoryIcon,
  ItemRow,
  MoneyText,
  RowGroup,
  Section,
  Sheet,
} from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

interface BillPickerProps {
  paymentDate: IsoDate;
  onSelect: (bill: BillEvent) => void;
}

export function BillPicker({ paymentDate, onSelect }: BillPickerProps): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const bills = useMemo(
    () => listLinkableBills(budgetData, { today, paymentDate }),
    [budgetData, today, paymentDate],
  );

  function renderSection(title: string, sectionBills: BillEvent[]): ReactElement | null {
    return sectionBills.length === 0 ? null : (
      <Section title={title}>
        <RowGroup>
          {sectionBills.map((bill) => (
            <ItemRow
              key={bill.id}
              icon={getCategoryIcon(bill.category)}
              title={bill.name}
              caption={`Due ${formatDateFromToday(bill.dueDate, today)}`}
              trailing={<MoneyText amount={bill.shareAmount} />}
              onPress={() => onSelect(bill)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  if (bills.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="outline"
        icon="link"
        label="Link to a bill"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Which bill does this pay?"
          subtitle="Paytide then counts it once."
          onClose={() => setIsOpen(false)}
        >
          <Column>
            {renderSection("Still to pay", bills.filter(isBillUnpaid))}
            {renderSection(
              "Earlier",
              bills.filter((bill) => !isBillUnpaid(bill)),
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}
