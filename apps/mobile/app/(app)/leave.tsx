export { LeavePlannerScreen as default } from "@/features/leave";
