export { BalanceChart } from "./BalanceChart";
export { DateAxis } from "./ChartAxes";
