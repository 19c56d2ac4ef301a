export { BillEditorScreen as default } from "@/features/bills";
