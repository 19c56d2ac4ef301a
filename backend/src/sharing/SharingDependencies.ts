import type { BackendDependencies } from "../BackendDependencies";

export type SharingDependencies = Pick<
  BackendDependencies,
  "auth" | "firestore" | "mailer" | "getNow" | "getInviteLinks"
>;
