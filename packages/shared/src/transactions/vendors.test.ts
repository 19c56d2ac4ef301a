import { expect, it } from "vitest";

import { buildTransaction } from "@test/builders";

import { getVendorCategory, indexVendors, suggestVendors } from "./vendors";

const vendors = indexVendors([
  buildTransaction({ vendor: "Coles" }),
  buildTransaction({ vendor: "Kmart", category: "Kids", date: "2027-01-09" }),
  buildTransaction({ vendor: "K-MART", category: "Shopping", date: "2027-01-02" }),
  buildTransaction({ vendor: "", category: "Fuel" }),
]);

it("remembers the latest category of a vendor, however it is spelled", () => {
  expect(getVendorCategory(vendors, " k mart")).toBe("Kids");
});

it("finds a vendor at the start of the name that a receipt prints", () => {
  expect(getVendorCategory(vendors, "COLES SUPERMARKETS PTY LTD")).toBe("Groceries");
});

it.each(["Aldi", "Coleslaw King", ""])("has no remembered category for %j", (vendor) => {
  expect(getVendorCategory(vendors, vendor)).toBe("Other");
});

it("suggests the most used vendors first", () => {
  expect(suggestVendors(vendors, "")).toMatchObject([{ vendor: "Kmart" }, { vendor: "Coles" }]);
});

it("suggests only the vendors that contain the typed text", () => {
  expect(suggestVendors(vendors, "col")).toMatchObject([{ vendor: "Coles" }]);
});
