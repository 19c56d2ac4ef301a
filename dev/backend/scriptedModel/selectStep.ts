import { addDays, addMonths, getMonthRange, type DateRange, type ToolName } from "@paytide/shared";

import type { PromptCalendar } from "../../../backend/src/assistant/buildSystemPrompt";
import { findDate, findDollars, findItemName } from "./parseQuestion";

type Step = { text: string } | { toolName: ToolName; toolArguments: object };

const HELP_TEXT = `I can answer these from your budget:
- What's safe to spend before payday
- Where your money has gone, and which bills are coming
- Your balance on a date up to five years away
- Whether you can afford something
- How much to put aside from each pay for a goal`;
const ADVICE_TEXT =
  "I can't recommend investments, loans or tax choices. A licensed adviser can. I can show what your budget has room for, if you give me an amount and a date.";

export const PRICE_QUESTION =
  "How much does it cost? Give me the price and I'll check it against your pays and bills.";
export const GOAL_QUESTION =
  "How much would you like to save, and by when? For example, $2,000 by June.";

/** The first match selects the tool. */
const TOOL_PATTERNS: [RegExp, ToolName][] = [
  [/(how much|what) can i (\w+ )*spend/i, "get_safe_to_spend"],
  [/afford|\bbuy|purchase|spend \$?\d/i, "check_purchase"],
  [/set-?asides|my (savings|goals)|on track/i, "list_set_asides"],
  [/\bsav(e|ing)|put (aside|away)|set aside|goal|deposit|emergency fund/i, "plan_savings_target"],
  [/spent|spending|did i spend|money go|habit|categor|cut back/i, "get_spending_by_category"],
  [/bill|\bdue\b|\brent\b|subscription/i, "list_upcoming_bills"],
  [/forecast|balance|will i|run (out|short|low)|lowest|tight|ahead|future/i, "get_forecast"],
  [/spend|safe|left|payday|next pay|paid|how am i/i, "get_safe_to_spend"],
];

export function findToolName(question: string): ToolName | undefined {
  return TOOL_PATTERNS.find(([pattern]) => pattern.test(question))?.[1];
}

export function selectStep(question: string, calendar: PromptCalendar): Step {
  if (/invest|\bshares\b|crypto|bitcoin|\bsuper(annuation)?\b|refinanc/i.test(question)) {
    return { text: ADVICE_TEXT };
  }
  const { today } = calendar;
  const toolName = findToolName(question);
  const dollars = findDollars(question);
  const date = findDate(question, calendar);
  const name = findItemName(question);

  switch (toolName) {
    case undefined:
      return { text: HELP_TEXT };
    case "check_purchase":
      return dollars
        ? { toolName, toolArguments: { name: name ?? "Purchase", dollars, date: date ?? today } }
        : { text: PRICE_QUESTION };
    case "plan_savings_target":
      return dollars && date
        ? { toolName, toolArguments: { name: name ?? "Savings goal", dollars, dueDate: date } }
        : { text: GOAL_QUESTION };
    case "get_spending_by_category":
      return { toolName, toolArguments: findPastRange(question, calendar) };
    case "list_upcoming_bills":
      return { toolName, toolArguments: { endDate: date ?? addDays(today, 14) } };
    case "get_forecast":
      return { toolName, toolArguments: { endDate: date ?? addMonths(today, 3) } };
    default:
      return { toolName, toolArguments: {} };
  }
}

function findPastRange(question: string, calendar: PromptCalendar): DateRange {
  const { today } = calendar;
  const ranges: [RegExp, DateRange][] = [
    [/(last|previous) (pay|cycle)/i, calendar.previousPayCycle],
    [/cycle|this pay|since payday/i, calendar.currentPayCycle],
    [/last month/i, getMonthRange(addMonths(today, -1))],
    [/this month/i, getMonthRange(today)],
    [/week/i, { startDate: addDays(today, -6), endDate: today }],
    [/year/i, { startDate: addMonths(today, -12), endDate: today }],
  ];
  const match = ranges.find(([pattern]) => pattern.test(question));
  return match?.[1] ?? { startDate: addDays(today, -29), endDate: today };
}
