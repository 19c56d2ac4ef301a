import { formatDate } from "../../calendar";
import { html, renderMutedText, type HtmlContent, type SafeHtml } from "../../documents";
import type { Cents, CurrencySymbol, IsoDate } from "../../model";
import { formatCents } from "../../money";
import { BASIS_LABELS, type FigureBasis } from "../figureBasis";

export const EMPTY_CELL = "–";

/** Each basis has its own type style, so that it shows without colour. */
export const BASIS_MARKUP: Record<FigureBasis, SafeHtml> = {
  recorded: html`${BASIS_LABELS.recorded}`,
  scheduled: renderMutedText(BASIS_LABELS.scheduled),
  forecast: html`<i class="muted">${BASIS_LABELS.forecast}</i>`,
};

export interface Formatters {
  formatAmount: (amount: Cents) => string;
  /** Signs the amount, and prints a dash for 0. */
  formatChange: (amount: Cents) => string;
  formatDay: (date: IsoDate) => string;
}

export function createFormatters(currencySymbol: CurrencySymbol): Formatters {
  const amountOptions = { currencySymbol };
  const changeOptions = { currencySymbol, showPlusSign: true };
  // Formatting a date costs more than the rest of its row, and many rows share a date.
  const dateTexts = new Map<IsoDate, string>();
  return {
    formatAmount: (amount) => formatCents(amount, amountOptions),
    formatChange: (amount) => (amount === 0 ? EMPTY_CELL : formatCents(amount, changeOptions)),
    formatDay(date) {
      const text = dateTexts.get(date) ?? formatDate(date, "dayMonthYear");
      dateTexts.set(date, text);
      return text;
    },
  };
}

export function renderWithRemark(text: string, remark: string): HtmlContent {
  return remark === "" ? text : [text, renderMutedText(` · ${remark}`)];
}
