export { BillEditorScreen } from "./BillEditorScreen";
export { BillFields } from "./BillFields";
export { billFormSchema, buildBillFormValues } from "./billForm";
export { BillListScreen } from "./BillListScreen";
export { BillOccurrenceSheet } from "./BillOccurrenceSheet";
export { BillRow } from "./BillRow";
export { BillScreen } from "./BillScreen";
export { BillSuggestions } from "./BillSuggestions";
