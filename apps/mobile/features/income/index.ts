export { IncomeEditorScreen } from "./IncomeEditorScreen";
export { IncomeFields } from "./IncomeFields";
export { buildIncomeFormValues, incomeFormSchema, type IncomeFormFields } from "./incomeForm";
export { IncomeListScreen } from "./IncomeListScreen";
export { IncomeRow } from "./IncomeRow";
export { IncomeSourceScreen } from "./IncomeSourceScreen";
