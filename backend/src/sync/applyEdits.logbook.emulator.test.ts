import { applyEditsContract, type Trip } from "@paytide/shared";
import { expect, it } from "vitest";

import type { AccountContent } from "@dev/seed/buildServerDocuments";
import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { createSignedInClient } from "@test/emulator/createEmulatorClient";
import {
  buildGarageData,
  buildLogbook,
  buildTrip,
  toLogbookChange,
  toTripChange,
} from "@test/garageBuilders";
import { buildRequest, type EditContent } from "@test/sync/changeBuilders";

import { loadBudgetData } from "../database/budgets";

const { firestore } = getEmulatorAdmin();

/** The seeded budget and vehicle have revisions 1 and 2; the logbook and its trip follow. */
const REVISION_BEFORE_LOGBOOK = 2;
const REVISION_BEFORE_TRIP = 3;
const CURRENT_REVISION = 4;

async function sendEdit(edit: EditContent, account: AccountContent = { tier: "plus" }) {
  const { backend, userId } = await createSignedInClient({
    budgetData: buildGarageData(),
    ...account,
  });
  const request = buildRequest(userId, [[{ baseRevision: CURRENT_REVISION, ...edit }]]);
  const { results } = await backend.callFunction(applyEditsContract, request);
  return { result: results[0], ...(await loadBudgetData(firestore, userId, ["logbook", "trip"])) };
}

function buildNextTripChange(fields: Partial<Trip> = {}) {
  return toTripChange(buildTrip({ id: "next", startOdo: 50_200, endOdo: 50_240, ...fields }));
}

it("stores a subscriber's trip", async () => {
  expect((await sendEdit(buildNextTripChange())).trips).toHaveLength(2);
});

it.each<[Partial<Trip>, string]>([
  [{ endOdo: 50_190 }, "The end reading needs to be higher than the start (50,200 km)."],
  [{ startOdo: 50_150 }, "This overlaps the trip “Site visit” on Wed 6 Jan (50,100 – 50,200 km)."],
  [
    { date: "2027-03-29" },
    "A trip needs to be within the logbook's 12 weeks (4 Jan – 28 Mar 2027).",
  ],
  [{ purpose: " " }, "Say what this business trip was for."],
  [{ logbookId: "unknown" }, "This trip's logbook has been deleted."],
])("refuses a trip with %j", async (fields, userMessage) => {
  const { result, trips } = await sendEdit(buildNextTripChange(fields));

  expect(result).toMatchObject({ refusal: { reason: "invalidTrip", userMessage } });
  expect(trips).toHaveLength(1);
});

it.each<[string, AccountContent]>([
  ["free user", { tier: "free" }],
  ["lapsed subscriber", { tier: "plus", tierExpiresAt: "2020-01-01T00:00:00.000Z" }],
])("refuses a trip from a %s", async (_description, account) => {
  const { result, trips } = await sendEdit(buildNextTripChange(), account);

  expect(result).toMatchObject({ refusal: { reason: "subscriptionRequired" } });
  expect(trips).toHaveLength(1);
});

it("keeps a trip that overlaps one which its device had not downloaded", async () => {
  const edit = { ...buildNextTripChange({ startOdo: 50_150 }), baseRevision: REVISION_BEFORE_TRIP };

  expect((await sendEdit(edit)).trips).toHaveLength(2);
});

it("refuses a second active logbook", async () => {
  const { result } = await sendEdit(toLogbookChange(buildLogbook({ id: "second" })));

  expect(result).toMatchObject({ refusal: { reason: "logbookAlreadyActive" } });
});

it("merges a second active logbook from a device that had not downloaded the first", async () => {
  const edit = {
    ...toLogbookChange(buildLogbook({ id: "second" })),
    baseRevision: REVISION_BEFORE_LOGBOOK,
  };

  const { logbooks } = await sendEdit(edit);

  expect(logbooks).toMatchObject([
    { status: "active" },
    { status: "abandoned", mergedIntoId: "logbook" },
  ]);
});
