export { WidgetSync } from "./WidgetSync";
