export { CashflowEventRow } from "./CashflowEventRow";
export { EventAmount } from "./EventAmount";
export { useEventSheet } from "./useEventSheet";
