export { BufferSettingRow } from "./BufferSettingRow";
export { DeleteAccountScreen } from "./DeleteAccountScreen";
export { SettingsScreen } from "./SettingsScreen";
export { SignOutRow } from "./SignOutRow";
