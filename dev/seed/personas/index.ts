import type { IsoDate } from "@paytide/shared";

import type { AccountContent } from "../buildServerDocuments";
import { buildCoupleBudget } from "./couple";
import { buildFifoWorkerBudget } from "./fifoWorker";
import { addGarage } from "./garage";
import { buildStudentBudget, STUDENT_BUFFER_AMOUNT } from "./student";

export function buildFifoWorkerAccount(today: IsoDate): AccountContent {
  return {
    tier: "plus",
    settings: { bufferAmount: 30_000 },
    budgetData: addGarage(buildFifoWorkerBudget(today), today),
  };
}

export function buildCoupleAccount(today: IsoDate): AccountContent {
  return { tier: "pro", settings: { bufferAmount: 50_000 }, budgetData: buildCoupleBudget(today) };
}

export function buildStudentAccount(today: IsoDate): AccountContent {
  return {
    tier: "free",
    settings: { bufferAmount: STUDENT_BUFFER_AMOUNT },
    budgetData: buildStudentBudget(today),
  };
}
