import {
  listNextBills,
  listNextPays,
  type Bill,
  type BudgetData,
  type IncomeSource,
  type IsoDate,
  type SimulatedSourceChange,
} from "@paytide/shared";

import type { IconName } from "@/components/ui";

interface PresetLabels {
  id: string;
  title: string;
  caption: string;
  icon: IconName;
}

export interface SourcePreset extends PresetLabels, Pick<SimulatedSourceChange, "type" | "action"> {
  /** The form opens with the real amount raised by this much. */
  raisePercent?: number;
  /** The income form opens on the roster fields. */
  isRoster?: boolean;
  /** Selects the source without asking, when exactly one name matches. */
  namePattern?: RegExp;
}

type ChangePreset = SourcePreset | (PresetLabels & { type: "purchase" });

export const TEMPLATE_PRESETS: ChangePreset[] = [
  {
    id: "raise",
    title: "Pay rise",
    caption: "More in each pay",
    icon: "line-chart",
    type: "incomeSource",
    action: "edit",
    raisePercent: 5,
  },
  {
    id: "newRoster",
    title: "New roster",
    caption: "Other days on and off",
    icon: "refresh",
    type: "incomeSource",
    action: "edit",
    isRoster: true,
  },
  {
    id: "purchase",
    title: "Big purchase",
    caption: "A car, a trip, a fridge",
    icon: "shopping-bag",
    type: "purchase",
  },
  {
    id: "rentRise",
    title: "Rent rise",
    caption: "Or a dearer mortgage",
    icon: "home",
    type: "bill",
    action: "edit",
    raisePercent: 10,
    namePattern: /\b(rent|mortgage)\b/i,
  },
  {
    id: "jobLoss",
    title: "Losing a job",
    caption: "How long money lasts",
    icon: "life-ring",
    type: "incomeSource",
    action: "stop",
  },
];

export const CHANGE_PRESETS: ChangePreset[] = [
  {
    id: "addPurchase",
    title: "Add a purchase",
    caption: "A one-off cost",
    icon: "shopping-bag",
    type: "purchase",
  },
  {
    id: "editIncome",
    title: "Change an income",
    caption: "A new rate, payday or roster",
    icon: "briefcase",
    type: "incomeSource",
    action: "edit",
  },
  {
    id: "addIncome",
    title: "Add an income",
    caption: "A second job or a bonus",
    icon: "plus",
    type: "incomeSource",
    action: "add",
  },
  {
    id: "stopIncome",
    title: "Stop an income",
    caption: "A job that ends",
    icon: "life-ring",
    type: "incomeSource",
    action: "stop",
  },
  {
    id: "editBill",
    title: "Change a bill",
    caption: "A new price or schedule",
    icon: "file-text-o",
    type: "bill",
    action: "edit",
  },
  {
    id: "addBill",
    title: "Add a bill",
    caption: "A loan, childcare or a subscription",
    icon: "plus",
    type: "bill",
    action: "add",
  },
  {
    id: "stopBill",
    title: "Stop a bill",
    caption: "Cancelled or paid off",
    icon: "scissors",
    type: "bill",
    action: "stop",
  },
];

export function findPreset(presetId: string | undefined): ChangePreset | undefined {
  return [...TEMPLATE_PRESETS, ...CHANGE_PRESETS].find(({ id }) => id === presetId);
}

/** Lists the real records that `preset` can apply to: those with a payment still to come. */
export function listPresetSources(
  budgetData: BudgetData,
  preset: SourcePreset,
  today: IsoDate,
): (Bill | IncomeSource)[] {
  const sources = preset.type === "bill" ? budgetData.bills : budgetData.incomeSources;
  const listNextOccurrences = preset.type === "bill" ? listNextBills : listNextPays;
  const pendingIds = new Set(
    listNextOccurrences(budgetData, { today }).map(({ sourceId }) => sourceId),
  );
  const activeSources = sources.filter(({ id, active }) => active && pendingIds.has(id));
  const matches = activeSources.filter(({ name }) => preset.namePattern?.test(name));
  return matches.length === 1 ? matches : activeSources;
}
