export { ChangeEditorScreen } from "./ChangeEditorScreen";
export { SimulationListScreen } from "./SimulationListScreen";
export { SimulationScreen } from "./SimulationScreen";
