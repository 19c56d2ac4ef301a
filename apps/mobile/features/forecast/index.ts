export { ForecastScreen } from "./ForecastScreen";
