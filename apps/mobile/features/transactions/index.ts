export { AddTransactionScreen } from "./AddTransactionScreen";
export { EditTransactionScreen } from "./EditTransactionScreen";
export { TransactionEditor, useEntryForm } from "./TransactionEditor";
export { TransactionListScreen } from "./TransactionListScreen";
export { resolveBillLink } from "./resolveBillLink";
export { useBackOverride } from "./useBackOverride";
