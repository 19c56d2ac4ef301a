export { BillListScreen as default } from "@/features/bills";
