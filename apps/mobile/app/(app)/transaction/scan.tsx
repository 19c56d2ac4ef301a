export { ScanReceiptScreen as default } from "@/features/receipts";
