export { InviteObserver } from "./InviteObserver";
export { InviteScreen } from "./InviteScreen";
export { SharingNotices } from "./SharingNotices";
export { SharingScreen } from "./SharingScreen";
