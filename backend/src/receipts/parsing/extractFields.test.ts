import { describe, expect, it } from "vitest";

import type { TextLine } from "./candidates";
import { extractFields } from "./extractFields";

function toLines(text: string, confidence = 0.85) {
  return text.split("\n").map((line) => ({ text: line, confidence }));
}

/** Parses `text` as one page. Each of `furtherTexts` is another reading of the same lines. */
function parseText(text: string, furtherTexts: string[] = []) {
  const lines = toLines(text);
  const lineReaders = furtherTexts.map(
    (furtherText) => async (line: TextLine) => toLines(furtherText)[lines.indexOf(line)] ?? line,
  );
  return extractFields({ lines, lineReaders });
}

describe("total", () => {
  it.each([
    ["skips the subtotal", "SUB TOTAL 40.00\nGST 4.00\nTOTAL 44.00", 4_400],
    ["skips the GST total", "TOTAL $44.00\nTotal GST $4.00\nGST total $4.00", 4_400],
    ["skips included GST", "TOTAL $44.00\nTOTAL includes GST $4.00", 4_400],
    ["skips an abbreviated GST note", "TOTAL $44.00\nTotal incl. GST of $4.00", 4_400],
    ["reads a total that includes GST", "Total ex GST 40.00\nTotal inc GST 44.00", 4_400],
    ["skips GST inside the label", "Total (incl. $4.00 GST) $44.00", 4_400],
    ["skips savings", "Total for 3 items: $18.20\nTotal savings $3.10", 1_820],
    ["skips cash and change", "TOTAL 12.50\nCASH 50.00\nCHANGE 37.50", 1_250],
    ["rounds down", "TOTAL 23.47\nROUNDING -0.02\nCASH 50.00\nCHANGE 26.55", 2_345],
    ["rounds up", "TOTAL 23.48\nROUNDING 0.02\nCASH 23.50", 2_350],
    ["keeps a card total unrounded", "TOTAL 23.47\nEFTPOS 23.47", 2_347],
    ["adds a charged surcharge", "Total 20.00\nSurcharge 0.30\nVISA 20.30", 2_030],
    ["excludes cash out", "TOTAL 45.20\nCASH OUT 50.00\nEFT 95.20\nTOTAL AUD 95.20", 4_520],
    ["covers a split payment", "TOTAL 80.00\nGift card 30.00\nEFTPOS 50.00\nCHANGE 0.00", 8_000],
    ["prefers the amount due", "Total $1,353.00\nDeposit $200.00\nBalance due $1,153.00", 115_300],
    ["reads a paid invoice", "Total $330.00\nAmount paid $330.00\nAmount due $0.00", 33_000],
    ["reads an amount below its label", "Amount due\n$412.50", 41_250],
    ["reads an amount after a due date", "Amount due by 22/01/2027  $412.50", 41_250],
    ["reads whole dollars", "Total $1,200", 120_000],
    ["reads a space as a thousands separator", "Total $1 200.50", 120_050],
    ["reads a refund as negative", "REFUND\nTOTAL -$19.00", -1_900],
    ["skips a total of included GST", "TOTAL $44.00\nTOTAL GST INCLUDED $4.00", 4_400],
    ["restores a faded decimal point", "TOTAL    17 50", 1_750],
    ["reads a subtotal that was paid exactly", "SUBTOTAL 17.50\nEFTPOS 17.50", 1_750],
    ["is null for an unconfirmed total under a dollar", "Milk 3.55\nTOTAL 0.45", null],
    ["repairs look-alike letters", "T0TAL 1O.5O", 1_050],
    [
      "corrects a misread by the change",
      "Item 39.00\nTotal 89.00\nCash 50.00\nChange 11.00",
      3_900,
    ],
    ["skips a net total before GST", "Net total 100.00\nGST 10.00\nTotal 110.00", 11_000],
    ["skips a net amount in the GST breakdown", "TOTAL 22.00\nNet amount 20.00\nGST 2.00", 2_200],
    ["skips a net total in a tax table", "TOTAL 22.00\nGST summary\nNet total 20.00", 2_200],
    ["skips the GST that is due", "Total 22.00\nGST amount due 2.00", 2_200],
    ["skips payment terms", "Total 330.00\nPayment due: 14 days", 33_000],
    ["skips an item count", "TOTAL 12.70\nTotal items 3.00", 1_270],
    ["skips a service charge", "Total 22.00\nTotal service charge 2.00", 2_200],
    ["reads a total after a quantity", "Qty 2 Total 12.00", 1_200],
    ["reads a card slip", "PURCHASE AUD $21.20\nAPPROVED", 2_120],
    ["reads an amount after a dot leader", "TOTAL.......21.20", 2_120],
    ["reads a leading S after a currency code as 5", "TOTAL RMS. 00", 500],
    ["subtracts a discount below the total", "Total 50.00\nDiscount 5.00\nEFTPOS 45.00", 4_500],
    ["rounds by an amount without a leading zero", "TOTAL 11.39\nRounding .01", 1_140],
    ["rounds to an amount printed below the total", "TOTAL 11.39\nRounded 11.40", 1_140],
    [
      "reads a payment of the subtotal plus GST",
      "Subtotal 20.00\nGST 2.00\nTotal paid 22.00",
      2_200,
    ],
    [
      "does not take an item for the payment",
      "Birthday card 39.00\nTotal 89.00\nCash 50.00\nChange 11.00",
      3_900,
    ],
    ["is null when the final total is illegible", "Total 11.60\nTotal inc GST:  ~~", null],
    ["is null without a total label", "Milk 3.55\nBread 4.20\nCASH 10.00", null],
    ["is null when the amount due is illegible", "Total 300.00\nPaid 80.00\nAmount due $2#0", null],
    ["is null for an account in credit", "Amount due $35.00 CR", null],
  ])("%s", async (_description, text, expectedTotal) => {
    expect(await parseText(text)).toMatchObject({ total: expectedTotal });
  });
});

describe("date", () => {
  it.each([
    "03/02/2027",
    "3/2/27 14:05",
    "03-02-27",
    "03.02.2027",
    "2027-02-03",
    "03FEB27",
    "Wed 3rd February 2027",
    "Feb 3, 2027",
    "O3/O2/2O27",
    "2027-Feb-03",
    "Feb-03-2027",
    "Feb 3 '27",
    "3 Feb'27",
    "Date 20270203",
    "03/02/27-14:05",
    "03-02-2714:05",
    "03/0272027",
    "03-02.2027",
    "Served by: 12  03/02/2027",
  ])("reads %s as 3 February", async (text) => {
    expect(await parseText(text)).toMatchObject({ date: "2027-02-03" });
  });

  it.each([
    ["a due date", "Due date: 17/02/2027\nInvoice date: 03/02/2027"],
    ["a due date on the same line", "Due 17/02/2027 Issued 03/02/2027"],
    ["a due date under its heading", "Due date    Invoice date\n17 Feb 2027    3 Feb 2027"],
    ["a billing period", "Period 01/11/2026 - 31/01/2027\n03/02/2027"],
    ["a payment deadline", "Please pay by 17/02/2027\nServed by Sam 03/02/2027"],
    ["an expiry date", "Voucher expires 01/03/2027\n03/02/2027"],
  ])("skips %s", async (_description, text) => {
    expect(await parseText(text)).toMatchObject({ date: "2027-02-03" });
  });

  it("prefers the reading that the receipt number confirms", async () => {
    const { date } = await parseText("No 2702030041\n08/02/2027", ["No 2702030041\n03/02/2027"]);

    expect(date).toBe("2027-02-03");
  });

  it.each([
    "31/02/2027",
    "Ph 02 4926 1234",
    "Due date 17/02/2027",
    "BSB 06-20-00 1234",
    "03/02/2077",
    "Unit 12-01-15",
    "2 Marinara 24",
  ])("is null for %s", async (text) => {
    expect(await parseText(text)).toMatchObject({ date: null });
  });
});

describe("vendor", () => {
  it.each([
    ["skips the title", "*** TAX INVOICE ***\nBanksia Grocer", "Banksia Grocer"],
    ["removes a greeting", "Welcome to Banksia Grocer", "Banksia Grocer"],
    ["removes the ABN", "Ironbark Pty Ltd ABN 34 567 890 123", "Ironbark Pty Ltd"],
    ["prefers the trading name", "JKL Holdings Pty Ltd T/A Wattle Cafe", "Wattle Cafe"],
    ["joins a wrapped name", "HARRIS TIMBER\n& SONS PTY LTD", "HARRIS TIMBER & SONS PTY LTD"],
    [
      "joins a name that wraps after an ampersand",
      "HARRIS TIMBER &\nTILES",
      "HARRIS TIMBER & TILES",
    ],
    ["skips a stamp", "PAID\nBanksia Grocer", "Banksia Grocer"],
    ["skips a table number", "Table 12\nWattle Cafe", "Wattle Cafe"],
    ["repairs a company designator", "IRONBARK PTY LTO", "IRONBARK PTY LTD"],
    ["skips the customer", "Ironbark Plumbing\nBill to\nHarbour Pty Ltd", "Ironbark Plumbing"],
    ["is null without a name", "TAX INVOICE\n12 Hunter St, Newcastle\nMilk 3.55", null],
  ])("%s", async (_description, text, expectedVendor) => {
    expect(await parseText(text)).toMatchObject({ vendor: expectedVendor });
  });
});

describe("further readings", () => {
  it("takes the value that most readings agree on", async () => {
    const { total } = await parseText("TOTAL 88.00", ["TOTAL 38.00", "TOTAL 38.00"]);

    expect(total).toBe(3_800);
  });

  it("leaves a field empty when its readings tie", async () => {
    const { total } = await parseText("TOTAL 88.00", ["TOTAL 38.00"]);

    expect(total).toBeNull();
  });

  it("prefers the spelling of a name that the footer repeats", async () => {
    const { vendor } = await parseText("Wattie Cafe\nTea 4.00\nwattle.example", ["Wattle Cafe"]);

    expect(vendor).toBe("Wattle Cafe");
  });

  it("does not accept cash tendered as the total, however often it is read", async () => {
    const { total } = await parseText("CASH 50.00", Array(11).fill("CASH 50.00"));

    expect(total).toBeNull();
  });

  it("leaves low-confidence readings empty", async () => {
    const lines = toLines("Bnksa Grcer\nDate 03/02/2027\nTOTAL 38.00", 0.2);

    const fields = await extractFields({ lines, lineReaders: [] });

    expect(fields).toEqual({ vendor: null, date: null, total: null });
  });
});
