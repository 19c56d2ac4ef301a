/** The first pattern that matches a lower-case label decides its kind. */
const LABEL_PATTERNS = [
  [
    "other",
    /previous|opening|last bill|overdue|late fee|paid after|saving|saved|points|(qty|quant)(?!.*total)/,
  ],
  [
    "other",
    /\bex(c[a-z1]*)?\b|before|cash ?out|included in|total gst included|total includes|(gst|tax) of/,
  ],
  ["other", /total (items?|item\(s\))\W*$|total service/],
  ["tax", /^\W*(total )?(gst|tax) (amount|amt)/],
  ["change", /chan[gqo9]|hange/],
  ["subtotal", /su[bhr]\W*[til1][o0u][til1]/],
  [
    "amountDue",
    /(amount|amt|total|balance|payment) (now )?(due|owing|payable)|(to|please) pay\b|to be paid/,
  ],
  [
    "finalTotal",
    /(grand|nett?|final|rounded|invoice) ?t[o0]t|total.*(after|rounded)|nett? amo?u?n?t/,
  ],
  [
    "total",
    /^(?!.*(gst|tax).*total).*(t[o0]t[a-z]|[o0u][t1i]al|amount|amt).*(\b[il1t]nc|with (gst|tax))/,
  ],
  ["rounding", /r[ou]und|\badj/],
  ["surcharge", /surcharge|card fee|\btip\b/],
  ["discount", /disc/],
  ["tax", /gst|\btax/],
  [
    "payment",
    /\b[cgl]ash\b|tender|paid|payment|received|\beft|visa|master|amex|card\b|credit|debit/,
  ],
  [
    "total",
    /[t1il][o0u][t1il]a[l1i!|]\b|\btot.l\b|\btota|\bttl\b|^\W*(amount|purchase|nett)\W*(aud|rm)?\W*$/,
  ],
] as const;

export type LabelKind = (typeof LABEL_PATTERNS)[number][0];

export function classifyLabel(label: string): LabelKind {
  const text = label.toLowerCase().replace(/\s+/g, " ");
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? "other";
}

export function isTotalKind(kind: LabelKind): boolean {
  return kind === "total" || kind === "finalTotal" || kind === "amountDue";
}
