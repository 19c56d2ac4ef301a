export * from "./buildBalanceChartGeometry";
export * from "./listAxisTicks";
