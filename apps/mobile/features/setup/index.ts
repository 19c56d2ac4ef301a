export { FinishSetupCard } from "./FinishSetupCard";
export { SetupScreen } from "./SetupScreen";
