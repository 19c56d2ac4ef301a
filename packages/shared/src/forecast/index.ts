export * from "./annualAmounts";
export * from "./balances";
export { getBillShareAmount, isBillUnpaid } from "./billEvents";
export {
  findBillEvent,
  findOccurrence,
  listBillOccurrences,
  listCashflowEvents,
  listPays,
} from "./cashflowEvents";
export * from "./categorySpending";
export { findPrimaryIncomeSource } from "./cyclePeriods";
export * from "./extraPayMonths";
export * from "./groupBy";
export { getLeavePaidPercent } from "./leave";
export * from "./nextOccurrences";
export * from "./payCycles";
export * from "./periodSummaries";
export type { ProjectedLow } from "./projectedLow";
export { getFirstBalance, getLatestBalance, type RecordedBalance } from "./recordedBalances";
export { countPatternDays, listRosterBlocks } from "./rosterPattern";
export * from "./safeToSpend";
export { listScheduleDates, type SourceTerms } from "./schedules";
export { listSetAsideStates, type SetAsideState } from "./setAsideStates";
export { listShifts, type Shift } from "./shifts";
export * from "./summaryType";
export * from "./timeline";
export * from "./types";
