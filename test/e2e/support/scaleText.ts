/** Runs in the page. Imitates a phone's text size setting, which a browser does not have. */
export function scaleText(fontScale: number) {
  new MutationObserver(() => {
    const selector = ":is([dir=auto], span):not([data-scaled])";
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = "";
      if (fontFamily.includes("Inter")) {
        element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
      }
    }
  }).observe(document, { subtree: true, childList: true });
}
