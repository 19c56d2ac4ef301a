import type { CallableContract, RefusalDetails } from "@paytide/shared";
import type { z } from "zod";

import { BackendError, type BackendClient } from "@/services/backend/BackendClient";

import type { FakeNetworkMonitor } from "./FakeNetworkMonitor";

/** Answers each callable with the handler that a test sets, and checks both sides of its contract. */
export class FakeBackendClient implements BackendClient {
  readonly calls: { name: string; request: unknown }[] = [];
  private readonly handlersByName = new Map<string, (request: unknown) => unknown>();

  constructor(private readonly network: FakeNetworkMonitor) {}

  setHandler<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    contract: CallableContract<RequestSchema, ResponseSchema>,
    handleRequest: (
      request: z.output<RequestSchema>,
    ) => z.input<ResponseSchema> | Promise<z.input<ResponseSchema>>,
  ) {
    this.handlersByName.set(contract.name, (request) =>
      handleRequest(contract.requestSchema.parse(request)),
    );
  }

  setRefusal(contract: CallableContract, refusal: RefusalDetails) {
    this.setHandler(contract, () => Promise.reject(new BackendError("refused", { refusal })));
  }

  async callFunction<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    contract: CallableContract<RequestSchema, ResponseSchema>,
    request: z.input<RequestSchema>,
  ) {
    if (!this.network.isOnline) {
      throw new BackendError("unreachable");
    }
    this.calls.push({ name: contract.name, request });
    const handleRequest = this.handlersByName.get(contract.name);
    if (!handleRequest) {
      throw new BackendError("failed", { cause: `No handler is set for ${contract.name}` });
    }
    return contract.responseSchema.parse(await handleRequest(request));
  }
}
