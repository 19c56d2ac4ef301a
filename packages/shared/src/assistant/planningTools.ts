import { z } from "zod";

import { addMonths } from "../calendar";
import { computeSafeToSpend, getMinBalancePoint } from "../forecast";
import { isoDateSchema, nameSchema, setAsideSchema, type Cents } from "../model";
import { parseCents, sumCents } from "../money";
import { computeContribution, summarizeSetAsides } from "../setAsides";
import { applySimulation, compareSimulation } from "../simulations";
import {
  defineTool,
  formatBalancePoint,
  formatNonZeroAmount,
  requireForecastDate,
  ToolArgumentError,
  type ToolContext,
} from "./defineTool";

const PURCHASE_LOOK_AHEAD_MONTHS = 12;

/** Text, so that the model copies the user's amount and does not convert it to cents. */
const dollarsSchema = z.string().describe('An amount in dollars, such as "1200.50"');

type PurchaseVerdict = "affordable" | "usesReservedMoney" | "belowBuffer" | "overdrawn";

export const savingsTargetTool = defineTool(
  "Divides a new savings target among the user's real paydays up to dueDate. unaffordablePart is what the forecast has no room for. Adds a 'Create this set-aside' button to the reply.",
  z.object({ name: nameSchema, dollars: dollarsSchema, dueDate: isoDateSchema }),
  (context, { name, dollars, dueDate }) => {
    const { budgetData, today, formatAmount, formatDay } = context;
    requireForecastDate(dueDate, today);
    const amount = parseDollars(dollars);
    const { payCount, amountPerPay } = computeContribution(budgetData, { today, amount, dueDate });
    const proposal = { id: "proposal", ...setAsideSchema.parse({ name, target: amount, dueDate }) };
    const setAsides = [...budgetData.setAsides, proposal];
    const { openSetAsides } = summarizeSetAsides({ ...budgetData, setAsides }, context);
    const progress = openSetAsides.find(({ setAside }) => setAside.id === proposal.id);
    const result = {
      target: formatAmount(amount),
      dueDate: formatDay(dueDate),
      payCount,
      perPay: formatAmount(amountPerPay),
      unaffordablePart: formatNonZeroAmount(context, progress?.unaffordableAmount ?? 0),
    };
    return { result, offer: { type: "setAside", name, amount, date: dueDate } };
  },
);

export const purchaseTool = defineTool(
  "Whether a one-off purchase on date is affordable, from safe-to-spend and the 12 months after it. Use today unless the user names a date. Adds a 'Try as a simulation' button to the reply.",
  z.object({ name: nameSchema, dollars: dollarsSchema, date: isoDateSchema }),
  (context, { name, dollars, date }) => {
    const { budgetData, today, bufferAmount, formatAmount, formatDay } = context;
    requireForecastDate(date, today);
    const amount = parseDollars(dollars);
    const simulation = {
      changes: [{ type: "purchase" as const, id: "proposal", name, amount, date }],
    };
    const endDate = addMonths(date, PURCHASE_LOOK_AHEAD_MONTHS);
    const { simulated } = compareSimulation(budgetData, simulation, {
      today,
      bufferAmount,
      endDate,
    });
    const simulatedData = applySimulation(budgetData, simulation).budgetData;
    const lowest = getMinBalancePoint(simulated.days.filter((day) => day.date >= date));
    const safeToSpend = computeSafeToSpend(budgetData, context);
    // The forecast already pays the bill of a linked set-aside.
    const reservedAmount = sumCents(safeToSpend.alreadySetAside.items, (item) =>
      item.bill ? 0 : item.amount,
    );
    const usesReservedMoney =
      (date < safeToSpend.nextPayday && amount > safeToSpend.amount) ||
      lowest.balance < bufferAmount + reservedAmount ||
      sumUnaffordableAmounts({ ...context, budgetData: simulatedData }) >
        sumUnaffordableAmounts(context);
    const result = {
      verdict: getPurchaseVerdict(lowest.balance, bufferAmount, usesReservedMoney),
      price: formatAmount(amount),
      date: formatDay(date),
      safeToSpendToday: formatAmount(safeToSpend.amount),
      lowestAfterPurchase: formatBalancePoint(context, lowest),
      buffer: formatAmount(bufferAmount),
    };
    return { result, offer: { type: "simulation", name, amount, date } };
  },
);

function sumUnaffordableAmounts(context: ToolContext): Cents {
  const { openSetAsides } = summarizeSetAsides(context.budgetData, context);
  return sumCents(openSetAsides, (progress) => progress.unaffordableAmount);
}

function getPurchaseVerdict(
  minBalance: Cents,
  bufferAmount: Cents,
  usesReservedMoney: boolean,
): PurchaseVerdict {
  if (minBalance < 0) {
    return "overdrawn";
  }
  if (minBalance < bufferAmount) {
    return "belowBuffer";
  }
  return usesReservedMoney ? "usesReservedMoney" : "affordable";
}

function parseDollars(dollars: string): Cents {
  const parsed = parseCents(dollars);
  if (!parsed.ok || parsed.amount <= 0) {
    throw new ToolArgumentError(`dollars ${dollars} is not an amount from 0.01 to 99999999.99`);
  }
  return parsed.amount;
}
