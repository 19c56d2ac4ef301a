export { FinishSetupCard } from "./FinishSetupCard";
