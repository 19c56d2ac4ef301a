export { BalanceChecklist } from "./BalanceChecklist";
export { describeBalanceAge, isBalanceStale } from "./balanceDisplay";
export { BalanceFields, BufferField } from "./BalanceFields";
export { UpdateBalanceSheet } from "./UpdateBalanceSheet";
export { useBalanceForm } from "./useBalanceForm";
