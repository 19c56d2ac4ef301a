import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

import type { Mailer } from "./mail/Mailer";

/** Everything through which the functions reach the outside. An entry point supplies it. */
export interface BackendDependencies {
  auth: Auth;
  firestore: Firestore;
  mailer: Mailer;
  getNow: () => Date;
}
