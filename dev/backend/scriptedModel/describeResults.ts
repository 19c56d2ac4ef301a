import { formatCount, type ToolName, type ToolResult } from "@paytide/shared";

/** A falsy entry is left out of the reply. */
type Paragraphs = (string | false | null)[];

const MAX_LIST_LENGTH = 5;
const SPENDING_CAVEAT = "That's before everyday spending, such as groceries and fuel.";
const FUNDING_LABELS = {
  funded: "fully funded",
  overdue: "overdue",
  behind: "falling behind",
  dueSoon: "due soon",
  onTrack: "on track",
};

function formatList(lines: Paragraphs): string {
  return lines
    .filter(Boolean)
    .slice(0, MAX_LIST_LENGTH)
    .map((line) => `- ${line}`)
    .join("\n");
}

function describeSafeToSpend(result: ToolResult<"get_safe_to_spend">): Paragraphs {
  const { bills, alreadySetAside, stillToSetAside, buffer } = result.deductions;
  const endText = result.nextPay ? `payday on ${result.untilDate}` : result.untilDate;
  const deductions = formatList([
    bills && `${bills} for bills`,
    alreadySetAside && `${alreadySetAside} already set aside`,
    stillToSetAside && `${stillToSetAside} for set-asides due soon`,
    buffer && `${buffer} as your buffer`,
  ]);
  return [
    result.deficit
      ? `There's nothing spare right now. You're **${result.deficit} short** of covering everything until ${endText}.`
      : `You can spend **${result.safeToSpend}** before ${endText}. That's about ${result.perDay} a day.`,
    result.laterShortfall &&
      `But **keep ${result.laterShortfall} of it** for later bills, because your balance drops to ${result.lowestIn90Days.balance} on ${result.lowestIn90Days.date}.`,
    deductions && `From your ${result.accountBalance} balance, I've allowed:\n${deductions}`,
    !result.nextPay && "Add your pay under More, then Income, and I can count to your real payday.",
  ];
}

function describeForecast(result: ToolResult<"get_forecast">): Paragraphs {
  const { end, lowest, firstDayBelowBuffer } = result;
  return [
    `You're heading for **${end.balance}** on ${end.date}. ${SPENDING_CAVEAT}`,
    formatList([
      `${result.income} comes in as pay`,
      `${result.bills} goes out in bills`,
      `The low point is ${lowest.balance} on ${lowest.date}`,
    ]),
    firstDayBelowBuffer &&
      `Watch ${firstDayBelowBuffer.date}, when ${firstDayBelowBuffer.balance} leaves you under your ${result.buffer} buffer.`,
  ];
}

function describeSpending({
  period,
  total,
  categories,
}: ToolResult<"get_spending_by_category">): Paragraphs {
  const [largest] = categories;
  if (!largest) {
    return [
      `You haven't logged any expenses for ${period}. Add a few, or scan your receipts, and I can show where the money goes.`,
    ];
  }
  return [
    `You logged **${total}** of spending for ${period}. The most went on:`,
    formatList(categories.map(({ name, spent }) => `${name}: ${spent}`)),
    largest.capPerPayCycle
      ? `Your cap for ${largest.name} is ${largest.capPerPayCycle} a pay cycle.`
      : `${largest.name} is your biggest category, with ${formatCount(largest.transactionCount, "expense")}, so a cap there could make the most difference.`,
  ];
}

function describeBills({
  billCount,
  total,
  untilDate,
  earliestBills,
}: ToolResult<"list_upcoming_bills">): Paragraphs {
  if (billCount === 0) {
    return [`You have no bills due by ${untilDate}.`];
  }
  return [
    `You have ${formatCount(billCount, "bill")} due by ${untilDate}, **${total}** in all. Next up:`,
    formatList(
      earliestBills.map(
        (bill) => `${bill.name}: ${bill.amount}, ${bill.isOverdue ? "overdue" : bill.dueDate}`,
      ),
    ),
  ];
}

function describeSetAsides(result: ToolResult<"list_set_asides">): Paragraphs {
  if (result.setAsideCount === 0) {
    return [
      "You have no set-asides yet. Tell me what you'd like to save and by when, and I'll break it down by pay.",
    ];
  }
  return [
    `You've put aside **${result.totalSaved}** so far, and your goals need ${result.totalFromNextPay} from your next pay.`,
    formatList(
      result.setAsides.map(
        ({ name, saved, target, status }) =>
          `${name}: ${saved} of ${target}, ${FUNDING_LABELS[status]}`,
      ),
    ),
  ];
}

function describeSavingsTarget(result: ToolResult<"plan_savings_target">): Paragraphs {
  const { target, dueDate, payCount, perPay, unaffordablePart } = result;
  return [
    payCount === 0
      ? `You have no pays before ${dueDate}, so the whole **${target}** would need to come from what you have now.`
      : `Put aside **${perPay} a pay** and you'll have ${target} by ${dueDate}. That's ${formatCount(payCount, "pay")} from now.`,
    unaffordablePart
      ? `Your forecast falls ${unaffordablePart} short of that, so a later date or a smaller target would be easier.`
      : `Your forecast has room for it after bills and other set-asides. ${SPENDING_CAVEAT}`,
  ];
}

function describePurchase(result: ToolResult<"check_purchase">): Paragraphs {
  const { lowestAfterPurchase: lowest } = result;
  const purchase = `Spending ${result.price} on ${result.date}`;
  const verdicts = {
    affordable: `**Yes, it fits.** ${purchase} still leaves your bills covered.`,
    usesReservedMoney: `**It's a stretch.** ${purchase} would use money you're keeping for bills or set-asides.`,
    belowBuffer: `**It would be tight.** ${purchase} would take you under your ${result.buffer} buffer.`,
    overdrawn: `**Not yet.** ${purchase} would leave you overdrawn.`,
  };
  return [
    verdicts[result.verdict],
    `You have ${result.safeToSpendToday} safe to spend today. After buying it, your lowest balance would be ${lowest.balance} on ${lowest.date}. ${SPENDING_CAVEAT}`,
  ];
}

const FORMATTERS_BY_TOOL: { [Name in ToolName]: (result: ToolResult<Name>) => Paragraphs } = {
  get_safe_to_spend: describeSafeToSpend,
  get_forecast: describeForecast,
  get_spending_by_category: describeSpending,
  list_upcoming_bills: describeBills,
  list_set_asides: describeSetAsides,
  plan_savings_target: describeSavingsTarget,
  check_purchase: describePurchase,
};

export function describeResult(toolName: ToolName, resultJson: string): string {
  const result = JSON.parse(resultJson);
  if ("error" in result) {
    return "I couldn't work that one out. Try an amount like $1,200 and a date in the next five years.";
  }
  return FORMATTERS_BY_TOOL[toolName](result).filter(Boolean).join("\n\n");
}
