import type { ReceiptFields } from "@paytide/shared";

import type { ReceiptLayout } from "./renderReceipt";

/** Fictional businesses, in the layouts of Australian tills and invoices. */
export const SAMPLE_RECEIPTS = {
  groceriesWithCashRounding: {
    paper: "tillRoll",
    expected: { vendor: "BANKSIA GROCER", date: "2027-01-05", total: 2_345 },
    text: `
      BANKSIA GROCER
      12 Hunter St, Newcastle NSW 2300
      TAX INVOICE ABN 12 345 678 901

      Full cream milk 2L | 3.55
      Bananas 1.2kg | 4.92
      Laundry liquid | 15.00
      3 SUBTOTAL | $23.47
      ROUNDING | -$0.02
      TOTAL | $23.45
      CASH | $50.00
      CHANGE | $26.55
      TOTAL includes GST | $1.36

      05/01/2027 17:42`,
  },
  fuelByCard: {
    paper: "tillRoll",
    expected: { vendor: "Spinifex Roadhouse", date: "2026-12-11", total: 9_871 },
    text: `
      TAX INVOICE
      Spinifex Roadhouse
      ABN 23 456 789 012
      Date 11/12/26 | Time 06:15

      Diesel 49.38L @ 1.999 | $98.71
      Total (incl GST) | $98.71
      EFTPOS | $98.71
      GST included in total | $8.97
      Total savings | $1.98
      Offer expires 31/01/27`,
  },
  cafeWithSurcharge: {
    paper: "tillRoll",
    expected: { vendor: "Wattle & Bean", date: "2027-01-03", total: 3_147 },
    text: `
      Wattle & Bean
      Shop 4, 88 Beach Rd
      Sun 3 Jan 2027 9:12 am

      2 x Flat white | $11.00
      Smashed avo | $20.00
      Total | $31.00
      Card surcharge 1.5% | $0.47
      Visa | $31.47
      GST | $2.86`,
  },
  partPaidInvoice: {
    paper: "invoice",
    expected: { vendor: "Ironbark Plumbing Pty Ltd", date: "2027-01-04", total: 115_300 },
    text: `
      Ironbark Plumbing Pty Ltd | TAX INVOICE
      ABN 34 567 890 123 | Due date: 18/01/2027
      7 Forge Road, Geelong VIC 3220 | Invoice date: 04/01/2027

      Bill to: Harbour Rentals Pty Ltd

      Description | Amount
      Replace hot water system | $1,230.00
      Subtotal | $1,230.00
      Total GST 10% | $123.00
      Total AUD | $1,353.00
      Less deposit paid | $200.00
      Amount due | $1,153.00`,
  },
  electricityBill: {
    paper: "invoice",
    expected: { vendor: "Southerly Energy", date: "2027-01-02", total: 41_250 },
    text: `
      Southerly Energy
      ABN 45 678 901 234
      Billing period 1 Oct 2026 to 31 Dec 2026
      Issue date 2 January 2027

      Due date | Amount due
      22 January 2027 | $412.50

      Previous balance | $388.10
      Payment received | $388.10
      Total excluding GST | $375.00
      GST | $37.50`,
  },
} satisfies Record<string, ReceiptLayout & { expected: ReceiptFields }>;
