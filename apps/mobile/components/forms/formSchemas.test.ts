import { describe, expect, it } from "vitest";

import {
  amountTextSchema,
  integerTextSchema,
  optionalAmountTextSchema,
  positiveAmountTextSchema,
} from "./formSchemas";

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe("amount schemas", () => {
  it("report the parser's reason", () => {
    expect(getErrorMessage(amountTextSchema, "1.2.3")).toBe(
      "Use only one decimal point, such as 1,200.50.",
    );
  });

  it("reject a negative amount where the field has no sign", () => {
    expect(getErrorMessage(amountTextSchema, "-20")).toBe("Enter an amount without a minus sign.");
  });

  it("reject $0 where the amount must be positive", () => {
    expect(getErrorMessage(positiveAmountTextSchema, "0")).toBe("Enter an amount above $0.");
  });

  it("read a blank optional amount as $0", () => {
    expect(optionalAmountTextSchema.parse("  ")).toBe(0);
  });
});

describe("integerTextSchema", () => {
  it.each([
    [" 14 ", 14],
    ["52,140", 52_140],
    ["52\u00A0140 km", 52_140],
    ["50%", 50],
    ["１４", 14],
  ])("parses %j as %i", (text, expected) => {
    expect(integerTextSchema.parse(text)).toBe(expected);
  });

  it.each(["1.5", "1,5", "-3", "ten"])("rejects %j", (text) => {
    expect(getErrorMessage(integerTextSchema, text)).toBe(
      "Use a whole number, with no decimals or minus sign.",
    );
  });
});
