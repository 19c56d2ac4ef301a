export { getBillBadge } from "./billBadge";
export { BillOccurrenceSheet } from "./BillOccurrenceSheet";
