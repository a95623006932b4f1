const HEADWORD_SELECTOR = '[data-testid="headword"]';

function fitFontSize(element: HTMLElement): void {
  const { clientWidth, scrollWidth } = element;
  if (scrollWidth <= clientWidth) return;
  const fontSize = parseFloat(getComputedStyle(element).fontSize);
  element.style.fontSize = `${Math.floor((fontSize * clientWidth) / scrollWidth)}px`;
}

/** Emulates the headwords' `adjustsFontSizeToFit`, which a browser lacks. */
export function emulateFontFitting(): void {
  const fittedTexts = new WeakMap<HTMLElement, string | null>();
  const resizeObserver = new ResizeObserver((entries) =>
    entries.forEach(({ target }) => fitFontSize(target as HTMLElement)),
  );

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>(HEADWORD_SELECTOR).forEach((element) => {
      if (fittedTexts.get(element) === element.textContent) return;
      if (fittedTexts.has(element)) element.style.fontSize = '';
      fittedTexts.set(element, element.textContent);
      // Each new observation reports the element's size once it is visible.
      resizeObserver.unobserve(element);
      resizeObserver.observe(element);
    });
  }).observe(document.body, { characterData: true, childList: true, subtree: true });
}
