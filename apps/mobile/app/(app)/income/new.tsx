export { IncomeEditorScreen as default } from "@/features/income";
