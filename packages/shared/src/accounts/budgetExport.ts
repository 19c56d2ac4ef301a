import { compareDates } from "../calendar";
import { renderCsv, type CsvCell } from "../documents";
import type { Bill, BudgetData, Cents, IncomeSource, IsoDate, UserSettings } from "../model";
import { formatCents, formatCentsForInput } from "../money";

interface ExportRow {
  date: IsoDate;
  name?: string;
  amount: Cents | null;
  category?: string;
  frequency?: string;
  notes?: (string | false | null)[];
}

const CSV_HEADINGS = ["Type", "Date", "Name", "Amount", "Category", "Repeats", "Notes"];

/** Returns every record of the budget, in the form that `parseBudgetData` reads. */
export function renderBudgetJson(content: {
  exportedOn: IsoDate;
  settings: UserSettings;
  budgetData: BudgetData;
}): string {
  return JSON.stringify({ formatVersion: 1, amountUnit: "AUD cents", ...content }, null, 2);
}

/** Returns one table of the records that have an amount, in dollars. Money out is negative. */
export function renderBudgetCsv(budgetData: BudgetData): string {
  const rows = Object.entries(groupExportRows(budgetData)).flatMap(([type, typeRows]) =>
    typeRows
      .sort((first, second) => compareDates(first.date, second.date))
      .map((row) => toCsvCells(type, row)),
  );
  return renderCsv([CSV_HEADINGS, ...rows]);
}

function groupExportRows(budgetData: BudgetData): Record<string, ExportRow[]> {
  const vehicleNames = new Map(budgetData.vehicles.map(({ id, name }) => [id, name]));
  return {
    Balance: budgetData.balanceSnapshots.map(({ date, balance }) => ({ date, amount: balance })),
    Income: budgetData.incomeSources.map(toIncomeRow),
    Bill: budgetData.bills.map(toBillRow),
    "Set-aside": budgetData.setAsides.map(({ dueDate, name, saved, target, isClosed }) => ({
      date: dueDate,
      name,
      amount: saved,
      notes: [`Target ${formatCents(target)}`, isClosed && "Closed"],
    })),
    Transaction: budgetData.transactions.map(({ date, vendor, amount, category }) => ({
      date,
      name: vendor,
      amount: -amount,
      category,
    })),
    Fuel: budgetData.fuelEntries.map(({ date, vehicleId, cost, litres }) => ({
      date,
      name: vehicleNames.get(vehicleId),
      amount: -cost,
      notes: [`${litres} L`],
    })),
    Service: budgetData.serviceEntries.map(({ date, vehicleId, cost, notes }) => ({
      date,
      name: vehicleNames.get(vehicleId),
      amount: -cost,
      notes: [notes],
    })),
  };
}

function listScheduleNotes({ active, endDate }: Bill | IncomeSource): (string | false | null)[] {
  return [endDate && `Ends ${endDate}`, !active && "Paused"];
}

function toIncomeRow(source: IncomeSource): ExportRow {
  const { anchorDate, name, frequency } = source;
  const isRoster = frequency === "roster";
  const amount = isRoster ? source.ratePerShift : source.amount;
  const notes = [isRoster && "Per shift", ...listScheduleNotes(source)];
  return { date: anchorDate, name, amount, frequency, notes };
}

function toBillRow(bill: Bill): ExportRow {
  const { nextDue, name, amount, category, frequency } = bill;
  const notes = [bill.shared && `Your share ${bill.myShare}%`, ...listScheduleNotes(bill)];
  return { date: nextDue, name, amount: -amount, category, frequency, notes };
}

function toCsvCells(type: string, row: ExportRow): CsvCell[] {
  const { date, name = "", amount, category = "", frequency = "", notes = [] } = row;
  const dollars = amount === null ? "" : formatCentsForInput(amount);
  const hyphenatedFrequency = frequency.replace(/[A-Z]/, "-$&").toLowerCase();
  return [
    type,
    date,
    name,
    dollars,
    category,
    hyphenatedFrequency,
    notes.filter(Boolean).join(". "),
  ];
}
