/** Returns "accepted", or the reason for which `request` was refused. */
export function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => "accepted",
    (error) => error.details?.reason ?? error.reason ?? error.kind ?? error.code,
  );
}

/** Runs `sendRequest` `count` times, one after another, and returns each outcome. */
export async function repeatRequest(count: number, sendRequest: () => Promise<unknown>) {
  const outcomes: string[] = [];
  while (outcomes.length < count) {
    outcomes.push(await getOutcome(sendRequest()));
  }
  return outcomes;
}
