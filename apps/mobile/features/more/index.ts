export { MoreMenuScreen } from "./MoreMenuScreen";
