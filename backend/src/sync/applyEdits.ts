import {
  applyEditsContract,
  createBudgetHeader,
  decideEdits,
  listRelatedTypes,
  userProfileSchema,
  type ApplyEditsRequest,
  type BudgetHeader,
} from "@paytide/shared";
import type { DocumentSnapshot, Firestore, Transaction } from "firebase-admin/firestore";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser } from "../callable/requireUser";
import { createReplica, parseBudgetHeader } from "../database/budgets";
import {
  getBudgetReference,
  getRecordReference,
  getRecordsCollection,
  getUserReference,
} from "../database/references";

export function createApplyEdits({ firestore, getNow }: BackendDependencies): Callable {
  return defineCallable(applyEditsContract, async (request, context) => {
    const { id: userId } = await requireActiveUser(firestore, context);
    const { budgetId } = request;

    return firestore.runTransaction(async (transaction) => {
      const header = await readHeader(firestore, transaction, budgetId);
      const isMember = header.memberIds.includes(userId);
      const snapshots = isMember ? await readRecords(firestore, transaction, request) : [];
      const records = createReplica(snapshots);

      const decision = decideEdits(request, { userId, header, records, now: getNow() });

      for (const record of decision.changedRecords) {
        transaction.set(getRecordReference(firestore, budgetId, record), record);
      }
      if (decision.changedRecords.length > 0) {
        transaction.set(getBudgetReference(firestore, budgetId), decision.header, { merge: true });
      }
      return decision.response;
    });
  });
}

/** An absent budget belongs to the user whose id is `budgetId`, so only that user can create it. */
async function readHeader(
  firestore: Firestore,
  transaction: Transaction,
  budgetId: string,
): Promise<BudgetHeader> {
  const header = parseBudgetHeader(await transaction.get(getBudgetReference(firestore, budgetId)));
  if (header) {
    return header;
  }
  const ownerSnapshot = await transaction.get(getUserReference(firestore, budgetId));
  return createBudgetHeader(budgetId, userProfileSchema.parse(ownerSnapshot.data() ?? {}));
}

/** Reads the edited records and those that the record rules compare them with. */
async function readRecords(
  firestore: Firestore,
  transaction: Transaction,
  { budgetId, actions }: ApplyEditsRequest,
): Promise<DocumentSnapshot[]> {
  const edits = actions.flatMap((action) => action.edits);
  if (edits.length === 0) {
    return [];
  }
  const references = edits.map(({ recordType, recordId }) =>
    getRecordReference(firestore, budgetId, { type: recordType, id: recordId }),
  );
  const editedSnapshots = await transaction.getAll(...references);

  const relatedTypes = listRelatedTypes(edits);
  if (relatedTypes.length === 0) {
    return editedSnapshots;
  }
  const relatedQuery = getRecordsCollection(firestore, budgetId).where("type", "in", relatedTypes);
  const { docs: relatedSnapshots } = await transaction.get(relatedQuery);
  return [...editedSnapshots, ...relatedSnapshots];
}
