/**
 * Keeps a covered screen laid out, as on a phone. In a browser the stack gives it `display: none`,
 * and FlashList then measures every row as 0 high, renders them all and loses its scroll position.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = `
    [aria-hidden="true"][style*="display: none"] {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
}
