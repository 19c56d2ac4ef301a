import type { ApplyEditsRequest, Edit } from "@paytide/shared";

import { BackendError } from "@/services/backend/BackendClient";
import type { ServerObserver } from "@/services/sync/SyncTransport";

import { FakeSyncTransport } from "../fakes/FakeSyncTransport";
import type { TestDevice, TestEnvironment } from "./TestDevice";

const TIMEOUT_MS = 30_000;
const MAX_LATENCY_MS = 3_000;

type Fault = "none" | "dropRequest" | "dropResponse" | "repeatRequest" | "delayPastTimeout";
const FAULTS: Fault[] = [
  "none",
  "none",
  "none",
  "dropRequest",
  "dropResponse",
  "repeatRequest",
  "delayPastTimeout",
];

/** Drops, repeats and delays requests, and delays listener values. */
export class UnreliableTransport extends FakeSyncTransport {
  hasFaults = true;
  /** Every edit that the server accepted, whether or not the device learned of it. */
  readonly acceptedEdits: Edit[] = [];

  constructor(
    private readonly environment: TestEnvironment,
    device: TestDevice,
    private readonly getRandomInteger: (limit: number) => number,
  ) {
    super(environment.server, device.auth, device.network);
  }

  override applyEdits(request: ApplyEditsRequest) {
    return this.sendRequest((userId) => {
      const response = this.server.applyEdits(userId, request);
      const acceptedActions = request.actions.filter(
        (_, index) => response.results[index]?.status === "accepted",
      );
      this.acceptedEdits.push(...acceptedActions.flatMap(({ edits }) => edits));
      return response;
    });
  }

  protected override async sendRequest<Result>(handleRequest: (userId: string) => Result) {
    const fault = this.hasFaults ? FAULTS[this.getRandomInteger(FAULTS.length)] : "none";
    const deliverRequest = (delayMs: number) =>
      this.waitFor(delayMs).then(() => super.sendRequest(handleRequest));
    const latencyMs = this.getRandomInteger(MAX_LATENCY_MS);

    if (fault === "repeatRequest" || fault === "delayPastTimeout") {
      deliverRequest(TIMEOUT_MS + this.getRandomInteger(TIMEOUT_MS)).catch(() => undefined);
    }
    if (fault === "dropResponse") {
      await deliverRequest(latencyMs);
    }
    if (fault === "none" || fault === "repeatRequest") {
      const result = await deliverRequest(latencyMs);
      await this.waitFor(latencyMs);
      return result;
    }
    await this.waitFor(TIMEOUT_MS);
    throw new BackendError("timeout");
  }

  protected override observeValue<Value>(readValue: () => Value, observer: ServerObserver<Value>) {
    // One latency for the whole subscription keeps its values in order, as Firestore does.
    const latencyMs = this.getRandomInteger(MAX_LATENCY_MS);
    const onValue = (value: Value) =>
      void this.waitFor(latencyMs).then(() => observer.onValue(value));
    return super.observeValue(readValue, { ...observer, onValue });
  }

  private waitFor(delayMs: number) {
    return new Promise<void>((resolve) => this.environment.clock.startTimer(resolve, delayMs));
  }
}
