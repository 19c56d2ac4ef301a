export { PayOverrideSheet } from "./PayOverrideSheet";
