export { AssistantScreen } from "./AssistantScreen";
