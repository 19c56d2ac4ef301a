import { GENERAL_INFORMATION_NOTICE } from "../text";
import { renderDetailList, type LabelledValue } from "./blocks";
import { html, SafeHtml, type HtmlContent } from "./html";
import { buildPrintStyles, PRINT_COLORS } from "./printStyles";
import { WAVE_MARK } from "./waveMark";

interface DocumentContent {
  /** Printed opposite the wordmark, such as "Cashflow report". */
  documentType: string;
  title: string;
  subtitle: string;
  /** A few short facts beside the title, such as the date made. */
  details: readonly LabelledValue[];
  body: HtmlContent;
  /** Precedes the general-information notice at the end. */
  footnote?: string;
}

/** Returns a self-contained A4 document. Its content security policy forbids scripts and requests. */
export function renderDocument(content: DocumentContent): string {
  const { documentType, title, subtitle, details, body, footnote = "" } = content;
  const fullTitle = `${documentType}: ${title}, ${subtitle}`;
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${fullTitle}</title>
        ${new SafeHtml(`<style>${buildPrintStyles(fullTitle)}</style>`)}
      </head>
      <body>
        <header>${renderWordmark()}<span class="document-type">${documentType}</span></header>
        <div class="title">
          <div>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </div>
          ${renderDetailList(details)}
        </div>
        ${body}
        <footer>${footnote} ${GENERAL_INFORMATION_NOTICE}</footer>
      </body>
    </html>`.markup;
}

function renderWordmark(): SafeHtml {
  const { size, strokeWidth, coin, upperWavePath, lowerWavePath } = WAVE_MARK;
  return html`<span class="wordmark">
    <svg width="30" height="30" viewBox="0 0 ${size} ${size}">
      <circle cx="${coin.cx}" cy="${coin.cy}" r="${coin.r}" fill="${PRINT_COLORS.text}" />
      <path
        d="${WAVE_MARK.dollarSignPath}"
        fill="none"
        stroke="white"
        stroke-width="${WAVE_MARK.dollarSignStrokeWidth}"
        stroke-linecap="round"
      />
      <path
        d="${upperWavePath}${lowerWavePath}"
        fill="none"
        stroke="${PRINT_COLORS.accent}"
        stroke-width="${strokeWidth}"
        stroke-linecap="round"
      />
    </svg>
    Paytide
  </span>`;
}
