import { getLocalDate } from "@paytide/shared";

import { EXPO_PORT } from "../emulatorConfig";
import { buildCoupleAccount, buildFifoWorkerAccount, buildStudentAccount } from "./personas";
import { addBudgetMember, createSeededAccount } from "./writeBudget";

const password = "paytide-dev";
const today = getLocalDate(new Date(), "Australia/Perth");

await createSeededAccount({
  email: "fifo@paytide.test",
  password,
  ...buildFifoWorkerAccount(today),
});
await createSeededAccount({
  email: "student@paytide.test",
  password,
  ...buildStudentAccount(today),
});
const owner = await createSeededAccount({
  email: "couple@paytide.test",
  password,
  ...buildCoupleAccount(today),
});
const partner = await createSeededAccount({ email: "partner@paytide.test", password });
await addBudgetMember(owner.budgetId, partner.userId);

console.log(`
Test logins, each with the password ${password}
  fifo@paytide.test     fly-in fly-out worker (Plus)
  couple@paytide.test   couple with two pay cycles (Pro)
  partner@paytide.test  member of the couple's budget
  student@paytide.test  casual student (Free)

Browser preview: http://localhost:${EXPO_PORT}
`);
