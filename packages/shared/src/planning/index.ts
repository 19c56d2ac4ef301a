export { backdateSchedule } from "./backdating";
export {
  computeBalanceDifference,
  listBalanceChecklist,
  planBalanceUpdate,
  type BalanceChecklistItem,
} from "./balanceUpdate";
export { pickChangedFields } from "./changedFields";
export * from "./inclusionQuestion";
export type { OrphanedOccurrence } from "./orphans";
export {
  planBillOverride,
  planOverrideReset,
  planPayOverride,
  type BillOverrideInput,
  type PayOverrideInput,
} from "./overrides";
export type { OrphanedOverrideAction } from "./relinking";
export { getBillRemainder } from "./remainders";
export * from "./reservations";
export type { SourceFields } from "./sourceChange";
export * from "./sourceEdits";
export { hasPastOccurrences } from "./sourceHistory";
export * from "./transactionSave";
