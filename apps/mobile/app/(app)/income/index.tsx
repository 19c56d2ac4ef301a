export { IncomeListScreen as default } from "@/features/income";
