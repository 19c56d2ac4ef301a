import { describe, expect, it } from "vitest";

import {
  buildExpenseChange,
  buildLogbookChange,
  buildRentChange,
  buildRequest,
  buildTripChange,
  RENT_FIELDS,
  type EditContent,
} from "@test/sync/changeBuilders";

import { buildDeleteChange } from "../model";
import { BudgetReplica } from "./BudgetReplica";
import { decideEdits } from "./decideEdits";
import { budgetHeaderSchema, type BudgetHeader, type SyncRecord } from "./documents";
import { formatTimestamp } from "./timestamps";

const NOW = new Date("2027-01-11T00:00:00Z");
const LAPSED = { ownerTier: "pro", ownerTierExpiresAt: "2027-01-10T00:00:00.000Z" } as const;
const NEW_RENT = buildRentChange(RENT_FIELDS);

interface Scenario extends Partial<BudgetHeader> {
  userId?: string;
  storedRecords?: SyncRecord[];
}

function decideActions(
  actions: EditContent[][],
  { userId = "owner", storedRecords = [], ...headerFields }: Scenario = {},
) {
  const header = budgetHeaderSchema.parse({
    id: "owner",
    ownerId: "owner",
    memberIds: ["owner", "partner"],
    ...headerFields,
  });
  const records = new BudgetReplica();
  records.confirmRecords(storedRecords);
  const decision = decideEdits(buildRequest("owner", actions), {
    userId,
    header,
    records,
    now: NOW,
  });
  const outcomes = decision.response.results.map((result) =>
    result.status === "refused" ? result.refusal.reason : result.status,
  );
  return { ...decision, outcomes };
}

function buildVersionEdit(fields: unknown): EditContent {
  return {
    recordType: "scheduleVersion",
    recordId: "version",
    fields: { sourceId: "rent", endDate: "2027-01-10", fields },
  };
}

describe("actions", () => {
  it("gives each changed record the next revision", () => {
    const { changedRecords, header } = decideActions([[NEW_RENT, buildExpenseChange("coffee")]], {
      revision: 7,
    });

    expect(changedRecords.map(({ revision }) => revision)).toEqual([8, 9]);
    expect(header).toMatchObject({ revision: 9, recordCount: 2, billCount: 1 });
  });

  it("refuses an action as a whole and still accepts the next", () => {
    const invalidAction = [buildExpenseChange("coffee"), buildExpenseChange("fraction", 0.5)];

    const { outcomes, changedRecords } = decideActions([invalidAction, [NEW_RENT]]);

    expect(outcomes).toEqual(["invalidRecord", "accepted"]);
    expect(changedRecords).toMatchObject([{ id: "rent" }]);
  });

  it("accepts a replay without a change, even after a lapse", () => {
    const { changedRecords: storedRecords } = decideActions([[NEW_RENT]]);

    const replay = decideActions([[NEW_RENT]], { ...LAPSED, userId: "partner", storedRecords });

    expect(replay).toMatchObject({ outcomes: ["accepted"], changedRecords: [] });
  });

  it("returns an action that is over five minutes ahead, and those after it", () => {
    const timestamp = formatTimestamp(NOW.getTime() + 300_001, "phone");

    const { outcomes } = decideActions([
      [buildExpenseChange("coffee")],
      [{ ...NEW_RENT, timestamp }],
      [buildRentChange({ amount: 1 })],
    ]);

    expect(outcomes).toEqual(["accepted", "needsRestamp", "needsRestamp"]);
  });
});

describe("access", () => {
  it.each<[string, Scenario, EditContent, string]>([
    ["a partner of a Pro owner", { userId: "partner", ownerTier: "pro" }, NEW_RENT, "accepted"],
    [
      "a partner of a Plus owner",
      { userId: "partner", ownerTier: "plus" },
      NEW_RENT,
      "subscriptionRequired",
    ],
    [
      "a partner of a lapsed owner",
      { userId: "partner", ...LAPSED },
      NEW_RENT,
      "subscriptionRequired",
    ],
    ["a non-member", { userId: "stranger", ownerTier: "pro" }, NEW_RENT, "notMember"],
    ["a logbook on Plus", { ownerTier: "plus" }, buildLogbookChange(), "accepted"],
    ["a logbook on Free", {}, buildLogbookChange(), "subscriptionRequired"],
    ["a trip after a lapse", LAPSED, buildTripChange(), "subscriptionRequired"],
  ])("decides %s", (_, scenario, edit, expectedOutcome) => {
    expect(decideActions([[edit]], scenario).outcomes).toEqual([expectedOutcome]);
  });
});

describe("validation", () => {
  const budgetEdit = {
    recordType: "budget",
    recordId: "owner",
    fields: { balanceDate: "2027-01-11" },
  };

  it.each<[string, EditContent]>([
    ["an unknown record type", { ...NEW_RENT, recordType: "constructor" }],
    ["a missing required field", buildRentChange({ amount: 1 })],
    [
      "a server-written field",
      { ...budgetEdit, fields: { ...budgetEdit.fields, ownerTier: "pro" } },
    ],
    [
      "the deletion of the budget",
      { ...budgetEdit, fields: { ...budgetEdit.fields, isDeleted: true } },
    ],
    ["a second budget record", { ...budgetEdit, recordId: "other" }],
    ["a nested array, which Firestore cannot store", buildVersionEdit({ blocks: [[1]] })],
    ["a key that Firestore reserves", buildVersionEdit({ __name__: 1 })],
  ])("refuses %s", (_, edit) => {
    expect(decideActions([[edit]]).outcomes).toEqual(["invalidRecord"]);
  });

  it("refuses a record that would exceed Firestore's document size", () => {
    const edit = buildVersionEdit({ name: "x".repeat(300_000) });

    expect(decideActions([[edit]]).outcomes).toEqual(["recordTooLarge"]);
  });

  it("refuses a trip that ends below its start reading", () => {
    const { outcomes } = decideActions([[buildLogbookChange(), buildTripChange("trip", 49_000)]], {
      ownerTier: "plus",
    });

    expect(outcomes).toEqual(["invalidTrip"]);
  });

  it("refuses only growth at the record limit", () => {
    const { changedRecords: storedRecords } = decideActions([[NEW_RENT]]);
    const actions = [
      [buildExpenseChange("coffee")],
      [buildDeleteChange("bill", "rent")],
      [buildExpenseChange("lunch")],
    ];

    const { outcomes } = decideActions(actions, { recordCount: 50_000, storedRecords });

    expect(outcomes).toEqual(["recordLimitReached", "accepted", "accepted"]);
  });
});
