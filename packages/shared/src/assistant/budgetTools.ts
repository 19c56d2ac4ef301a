import { z } from "zod";

import { formatDateRange } from "../calendar";
import {
  computeForecast,
  computeSafeToSpend,
  findFirstDayBelowBuffer,
  isBillUnpaid,
  listBillOccurrences,
  listCategorySpending,
  summarizePeriod,
} from "../forecast";
import { isoDateSchema } from "../model";
import { sumCents } from "../money";
import { summarizeSetAsides } from "../setAsides";
import {
  defineTool,
  formatBalancePoint,
  formatNonZeroAmount,
  requireForecastDate,
  ToolArgumentError,
} from "./defineTool";

/** Bounds the size of a result. Counts and totals still cover every item. */
const MAX_LIST_LENGTH = 20;

export const safeToSpendTool = defineTool(
  "What is safe to spend before the next payday, and the sum behind it. laterShortfall is the part of it that bills after payday need.",
  z.object({}),
  (context) => {
    const { budgetData, formatAmount, formatDay } = context;
    const figures = computeSafeToSpend(budgetData, context);
    const wholeDollarsPerDay = figures.amountPerDay - (figures.amountPerDay % 100);
    const result = {
      safeToSpend: formatAmount(figures.amount),
      perDay: formatAmount(wholeDollarsPerDay || figures.amountPerDay),
      deficit: formatNonZeroAmount(context, figures.deficitAmount),
      untilDate: formatDay(figures.nextPayday),
      nextPay: formatNonZeroAmount(context, figures.nextPayAmount),
      accountBalance: formatAmount(figures.accountBalance),
      deductions: {
        bills: formatNonZeroAmount(context, figures.bills.amount),
        alreadySetAside: formatNonZeroAmount(context, figures.alreadySetAside.amount),
        stillToSetAside: formatNonZeroAmount(context, figures.setAsideShortfalls.amount),
        buffer: formatNonZeroAmount(context, figures.bufferAmount),
      },
      laterShortfall: formatNonZeroAmount(context, figures.laterShortfallAmount),
      lowestIn90Days: formatBalancePoint(context, figures.projectedLow),
    };
    return { result };
  },
);

export const forecastTool = defineTool(
  "The forecast balance on endDate, up to five years ahead, with the pay, bills and lowest balance from today until then.",
  z.object({ endDate: isoDateSchema }),
  (context, { endDate }) => {
    const { budgetData, today, bufferAmount, formatAmount } = context;
    requireForecastDate(endDate, today);
    const summary = summarizePeriod(budgetData, { today, startDate: today, endDate });
    const { days } = computeForecast(budgetData, { today, endDate });
    const dayBelowBuffer = findFirstDayBelowBuffer(days, bufferAmount);
    const result = {
      end: formatBalancePoint(context, { date: endDate, balance: summary.closingBalance }),
      income: formatAmount(summary.income),
      bills: formatAmount(summary.bills),
      lowest: formatBalancePoint(context, summary.minBalancePoint),
      buffer: formatAmount(bufferAmount),
      firstDayBelowBuffer: dayBelowBuffer && formatBalancePoint(context, dayBelowBuffer),
    };
    return { result };
  },
);

export const categorySpendingTool = defineTool(
  "Logged expenses less refunds for each category, highest first, between two dates inclusive. Transfers and scheduled bills are not included.",
  z.object({ startDate: isoDateSchema, endDate: isoDateSchema }),
  ({ budgetData, today, formatAmount }, { startDate, endDate }) => {
    if (endDate < startDate) {
      throw new ToolArgumentError(`endDate ${endDate} is before startDate ${startDate}`);
    }
    const categories = listCategorySpending(budgetData, { today, startDate, endDate }).filter(
      ({ category, transactionCount }) => category !== "Transfer" && transactionCount > 0,
    );
    const result = {
      period: formatDateRange({ startDate, endDate }, today),
      total: formatAmount(sumCents(categories, ({ spentAmount }) => spentAmount)),
      categories: categories.slice(0, MAX_LIST_LENGTH).map((spending) => ({
        name: spending.category,
        spent: formatAmount(spending.spentAmount),
        transactionCount: spending.transactionCount,
        capPerPayCycle: spending.cap && formatAmount(spending.cap.amount),
      })),
    };
    return { result };
  },
);

export const upcomingBillsTool = defineTool(
  "The user's share of the unpaid bills from today to endDate, earliest first.",
  z.object({ endDate: isoDateSchema }),
  ({ budgetData, today, formatAmount, formatDay }, { endDate }) => {
    requireForecastDate(endDate, today);
    const query = { today, startDate: today, endDate };
    const bills = listBillOccurrences(budgetData, query).filter(isBillUnpaid);
    const result = {
      untilDate: formatDay(endDate),
      billCount: bills.length,
      total: formatAmount(sumCents(bills, (bill) => bill.shareAmount)),
      earliestBills: bills.slice(0, MAX_LIST_LENGTH).map((bill) => ({
        name: bill.name,
        amount: formatAmount(bill.shareAmount),
        dueDate: formatDay(bill.dueDate),
        isOverdue: bill.status === "overdue",
      })),
    };
    return { result };
  },
);

export const setAsidesTool = defineTool(
  "The user's existing set-asides (savings goals), earliest first, with their progress.",
  z.object({}),
  (context) => {
    const { budgetData, formatAmount, formatDay } = context;
    const { openSetAsides, savedAmount, nextPayAmount } = summarizeSetAsides(budgetData, context);
    const result = {
      setAsideCount: openSetAsides.length,
      totalSaved: formatAmount(savedAmount),
      totalFromNextPay: formatAmount(nextPayAmount),
      setAsides: openSetAsides.slice(0, MAX_LIST_LENGTH).map((progress) => ({
        name: progress.setAside.name,
        saved: formatAmount(progress.setAside.saved),
        target: formatAmount(progress.setAside.target),
        perPay: formatAmount(progress.amountPerPay),
        dueDate: formatDay(progress.dueDate),
        status: progress.fundingStatus,
      })),
    };
    return { result };
  },
);
