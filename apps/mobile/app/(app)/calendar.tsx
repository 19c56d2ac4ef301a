export { MonthScreen as default } from "@/features/calendar";
