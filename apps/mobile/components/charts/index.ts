export { BalanceChart } from "./BalanceChart";
