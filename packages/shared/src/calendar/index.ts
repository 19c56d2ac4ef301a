export { listBankHolidays, type BankHoliday } from "./bankHolidays";
export * from "./businessDays";
export * from "./dates";
export * from "./dayNumbers";
export * from "./durations";
export * from "./formatDate";
export * from "./recurrence";
export * from "./sortNewestFirst";
