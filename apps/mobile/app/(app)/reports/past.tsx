export { PastReportsScreen as default } from "@/features/reports";
