export { getRangeEndDate, RANGE_CHOICES, type RangeChoice } from "./forecastRanges";
export { ForecastScreen } from "./ForecastScreen";
