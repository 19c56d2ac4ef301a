import type { PurchaseProof } from "@paytide/shared";
import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { CallableRequest } from "firebase-functions/https";

import type { ChatModel } from "./assistant/ChatModel";
import type { PurchaseVerifier } from "./billing/PurchaseVerifier";
import type { Mailer } from "./mail/Mailer";
import type { ReceiptReader } from "./receipts/ReceiptReader";
import type { InviteLinks } from "./sharing/InviteLinks";

/** Everything through which the functions reach the outside. An entry point supplies it. */
export interface BackendDependencies {
  auth: Auth;
  firestore: Firestore;
  mailer: Mailer;
  getCallerIpAddress: (context: CallableRequest) => string;
  /** The inbox that receives the contact form. */
  getSupportEmail: () => string;
  getPurchaseVerifier: (store: PurchaseProof["store"]) => PurchaseVerifier;
  getInviteLinks: () => InviteLinks;
  getChatModel: () => ChatModel;
  getNow: () => Date;
  /** A function, because parameters and secrets have values only while a request is handled. */
  getReceiptReader: () => ReceiptReader;
}
