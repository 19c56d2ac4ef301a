export { IncomeEditorScreen } from "./IncomeEditorScreen";
export { IncomeFields } from "./IncomeFields";
export { buildIncomeFormValues, incomeFormSchema } from "./incomeForm";
export { IncomeListScreen } from "./IncomeListScreen";
export { IncomeRow } from "./IncomeRow";
export { IncomeSourceScreen } from "./IncomeSourceScreen";
