import { formatDate } from "../calendar";
import { groupBy } from "../forecast";
import type { CurrencySymbol, IsoDate } from "../model";
import { formatCents, sumCents } from "../money";
import { formatCount, joinCaptionParts } from "../text";
import type { ReminderItem } from "./reminderItems";

/** Android cuts a notification's text at about 1,000 characters. */
const MAX_LINE_COUNT = 20;

export interface ReminderText {
  title: string;
  body: string;
}

interface TextOptions {
  /** The day on which the user receives the text. */
  date: IsoDate;
  currencySymbol?: CurrencySymbol;
}

/** Returns the text of one notification about all of `items`. */
export function describeReminder(
  items: readonly ReminderItem[],
  options: TextOptions,
): ReminderText {
  // Items that share a due date share its text, because formatting a date is slow.
  const itemsByDueDate = groupBy(items.slice(0, MAX_LINE_COUNT), (item) => item.dueDate);
  const itemTexts = [...itemsByDueDate].flatMap(([dueDate, dueItems]) => {
    const dateText = dueDate === options.date ? "today" : formatDate(dueDate);
    const dueText = `${dueDate < options.date ? "overdue since" : "due"} ${dateText}`;
    return dueItems.map((item) => ({
      title: `${item.name} ${item.kind === "lowBalance" ? dateText : dueText}`,
      body: describeAmount(item, options),
    }));
  });
  const [firstText] = itemTexts;
  if (firstText && items.length === 1) {
    return firstText;
  }

  const lines = itemTexts.map(({ title, body }) => `${title}: ${body}`);
  if (items.length > MAX_LINE_COUNT) {
    lines.push(`Also: ${summarizeItems(items.slice(MAX_LINE_COUNT), options)}`);
  }
  return { title: summarizeItems(items, options), body: lines.join("\n") };
}

function describeAmount(item: ReminderItem, options: TextOptions): string {
  const amountText = formatCents(item.amount, options);
  switch (item.kind) {
    case "bill":
      return item.isShared ? `${amountText} (your share)` : amountText;
    case "setAside":
      return `${amountText} still to put aside, of ${formatCents(item.target, options)}`;
    case "lowBalance":
      return item.amount < 0
        ? `Forecast to be ${formatCents(-item.amount, options)} overdrawn`
        : `${amountText} forecast, under your ${formatCents(item.bufferAmount, options)} buffer`;
  }
}

function summarizeItems(items: readonly ReminderItem[], options: TextOptions): string {
  const bills = items.filter(({ kind }) => kind === "bill");
  const billTotal = sumCents(bills, (bill) => bill.amount);
  const setAsideCount = items.filter(({ kind }) => kind === "setAside").length;
  return joinCaptionParts([
    items.some(({ kind }) => kind === "lowBalance") && "Low balance",
    bills.length > 0 && `${formatCount(bills.length, "bill")}, ${formatCents(billTotal, options)}`,
    setAsideCount > 0 && formatCount(setAsideCount, "set-aside"),
  ]);
}
