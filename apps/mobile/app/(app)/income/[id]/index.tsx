export { IncomeSourceScreen as default } from "@/features/income";
