export const GENERAL_INFORMATION_NOTICE =
  "Paytide gives general budgeting information only, not financial advice.";
