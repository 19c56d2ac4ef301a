export { PaywallSheet } from "./PaywallSheet";
export { PlansScreen } from "./PlansScreen";
export { PurchaseRecovery } from "./PurchaseRecovery";
