export { getBalanceWarning } from "./dayMarkers";
export { describeLeaveKind } from "./describeLeaveKind";
export { MonthScreen } from "./MonthScreen";
export { MonthView, type MonthSelectionProps } from "./MonthView";
export { parseRouteDate } from "./parseRouteDate";
export { PeriodStepper } from "./PeriodStepper";
export { useMonthDays } from "./useMonthDays";
export { WeekGrid } from "./WeekGrid";
