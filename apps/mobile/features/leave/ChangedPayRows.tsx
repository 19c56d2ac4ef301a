import { formatCount, formatDateRange, sumCents, type IsoDate } from "@paytide/shared";
import type { ReactElement } from "react";

import { AmountChangeRow } from "@/components/ui";
import { useToday } from "@/store";

import type { LeavePreview } from "./leavePreview";

const MAX_ROW_COUNT = 4;

export function ChangedPayRows({ preview }: { preview: LeavePreview }): ReactElement {
  const today = useToday();
  const { pays, balance } = preview;
  const listedPays = pays.length > MAX_ROW_COUNT ? pays.slice(0, MAX_ROW_COUNT - 1) : pays;
  const otherPays = pays.slice(listedPays.length);
  const hasSeveralSources = new Set(pays.map(({ after }) => after.sourceId)).size > 1;
  const isSameDay = pays.every(({ after }) => after.date === balance.after.date);

  function formatDay(date: IsoDate): string {
    return formatDateRange({ startDate: date, endDate: date }, today);
  }

  return (
    <>
      {listedPays.map(({ before, after }) => (
        <AmountChangeRow
          key={after.id}
          label={`${hasSeveralSources ? after.name : "Pay"} on ${formatDay(after.date)}`}
          before={before.amount}
          after={after.amount}
        />
      ))}
      {otherPays.length > 0 && (
        <AmountChangeRow
          label={formatCount(otherPays.length, "more pay")}
          before={sumCents(otherPays, ({ before }) => before.amount)}
          after={sumCents(otherPays, ({ after }) => after.amount)}
        />
      )}
      <AmountChangeRow
        label={isSameDay ? "Balance that day" : `Balance on ${formatDay(balance.after.date)}`}
        before={balance.before.balance}
        after={balance.after.balance}
      />
    </>
  );
}
