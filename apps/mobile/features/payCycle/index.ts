export { PayCycleScreen } from "./PayCycleScreen";
