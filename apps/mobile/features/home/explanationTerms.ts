import {
  formatDateFromToday,
  negateCents,
  type BillTermItem,
  type Cents,
  type IsoDate,
  type SafeToSpend,
  type SetAsideTermItem,
} from "@paytide/shared";

import type { AmountFormatter } from "@/components/ui";

interface ExplanationItem {
  id: string;
  name: string;
  detail: string;
  amount: Cents;
}

export interface ExplanationTerm {
  label: string;
  caption: string;
  /** Signed, so that the terms add up to safe-to-spend before it is floored at 0. */
  amount: Cents;
  items: ExplanationItem[];
}

export function listExplanationTerms(
  safeToSpend: SafeToSpend,
  today: IsoDate,
  formatAmount: AmountFormatter,
): ExplanationTerm[] {
  const { alreadySetAside, bills, setAsideShortfalls } = safeToSpend;
  const formatDay = (date: IsoDate): string => formatDateFromToday(date, today);

  function buildSetAsideItem({ setAside, dueDate, amount }: SetAsideTermItem): ExplanationItem {
    return { id: setAside.id, name: setAside.name, detail: formatDay(dueDate), amount };
  }

  function buildBillItem({ event, amount, coveredAmount }: BillTermItem): ExplanationItem {
    const isOverdue = event.eventType === "bill" && event.status === "overdue";
    const dateText = isOverdue ? "overdue" : formatDay(event.date);
    const detail =
      coveredAmount > 0
        ? `${dateText}, after its ${formatAmount(coveredAmount)} set-aside`
        : dateText;
    return { id: event.id, name: event.name, detail, amount };
  }

  return [
    {
      label: "Account balance",
      caption: "Today, before any unpaid bills",
      amount: safeToSpend.accountBalance,
      items: [],
    },
    {
      label: "Already set aside",
      caption: "Held in this account",
      amount: negateCents(alreadySetAside.amount),
      items: alreadySetAside.items.map(buildSetAsideItem),
    },
    {
      label: "Bills",
      caption: `Due before ${formatDay(safeToSpend.nextPayday)}`,
      amount: negateCents(bills.amount),
      items: bills.items.map(buildBillItem),
    },
    {
      label: "Still to set aside",
      caption: `For what's due before ${formatDay(safeToSpend.paydayAfterNext)}`,
      amount: negateCents(setAsideShortfalls.amount),
      items: setAsideShortfalls.items.map(buildSetAsideItem),
    },
    {
      label: "Buffer",
      caption: "Your cushion for surprises",
      amount: negateCents(safeToSpend.bufferAmount),
      items: [],
    },
  ];
}
