export { LogbookSummaryScreen as default } from "@/features/garage";
