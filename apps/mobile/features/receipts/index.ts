export { ScanReceiptScreen } from "./ScanReceiptScreen";
