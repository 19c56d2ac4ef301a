import type { BackendDependencies } from "../BackendDependencies";
import type { ChatModel } from "./ChatModel";

export interface AssistantDependencies extends Pick<BackendDependencies, "firestore" | "getNow"> {
  getChatModel: () => ChatModel;
}
