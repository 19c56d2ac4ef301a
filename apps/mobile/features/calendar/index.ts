export { getBalanceWarning } from "./dayMarkers";
export { describeLeaveKind } from "./describeLeaveKind";
export { MonthScreen } from "./MonthScreen";
export type { MonthStepperProps } from "./MonthStepper";
export { MonthView } from "./MonthView";
export { useMonthDays } from "./useMonthDays";
