export { LeavePlannerScreen } from "./LeavePlannerScreen";
