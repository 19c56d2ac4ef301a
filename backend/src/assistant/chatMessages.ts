import { chatMessageSchema, type ChatMessage } from "@paytide/shared";
import type { CollectionReference, Firestore, Query } from "firebase-admin/firestore";

import { getUserReference } from "../database/references";
import type { Reply } from "./generateReply";

/** A user has one private thread for each budget. */
export interface ThreadKey {
  userId: string;
  budgetId: string;
}

function getMessagesCollection(firestore: Firestore, userId: string): CollectionReference {
  return getUserReference(firestore, userId).collection("chatMessages");
}

function getThreadQuery(firestore: Firestore, { userId, budgetId }: ThreadKey): Query {
  return getMessagesCollection(firestore, userId).where("budgetId", "==", budgetId);
}

async function readMessages(query: Query): Promise<ChatMessage[]> {
  const { docs } = await query.get();
  return docs.map((snapshot) => chatMessageSchema.parse(snapshot.data()));
}

/** Lists the thread's latest `messageCount` messages, oldest first. */
export async function listLatestMessages(
  firestore: Firestore,
  thread: ThreadKey,
  messageCount: number,
): Promise<ChatMessage[]> {
  const query = getThreadQuery(firestore, thread).orderBy("createdAt", "desc").limit(messageCount);
  return (await readMessages(query)).reverse();
}

/** Returns a question and its reply, or no messages if `questionId` has no reply. */
export function readExchange(
  firestore: Firestore,
  thread: ThreadKey,
  questionId: string,
): Promise<ChatMessage[]> {
  return readMessages(getThreadQuery(firestore, thread).where("questionId", "==", questionId));
}

/** Stores a question and its reply atomically. They share `createdAt`, so their ids order them. */
export async function writeExchange(
  firestore: Firestore,
  thread: ThreadKey,
  question: Pick<ChatMessage, "id" | "text" | "createdAt">,
  reply: Reply,
): Promise<ChatMessage[]> {
  const messages: ChatMessage[] = [
    { ...question, role: "user", offers: [] },
    { ...reply, id: `${question.id}_reply`, role: "assistant", createdAt: question.createdAt },
  ];
  const collection = getMessagesCollection(firestore, thread.userId);
  const batch = firestore.batch();
  for (const message of messages) {
    batch.create(collection.doc(message.id), { ...message, ...thread, questionId: question.id });
  }
  await batch.commit();
  return messages;
}

export async function deleteThread(firestore: Firestore, thread: ThreadKey): Promise<void> {
  const { docs } = await getThreadQuery(firestore, thread).select().get();
  const writer = firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
