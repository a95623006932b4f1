function listTextNodes(element: Element): ChildNode[] {
  return Array.from(element.childNodes).filter(
    (node) => node instanceof Text && node.data.trim() !== '',
  );
}

/** Returns the matches of `selector` that are both drawn and exposed to a screen reader. */
export function listVisibleElements(selector: string): HTMLElement[] {
  return Array.from(document.body.querySelectorAll(selector))
    .filter((element) => element instanceof HTMLElement)
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden="true"]'));
}

export function listVisibleTextElements(): HTMLElement[] {
  return listVisibleElements('*').filter((element) => listTextNodes(element).length > 0);
}

/** Returns `element` and its ancestors, innermost first. */
export function listAncestors(element: HTMLElement | null): HTMLElement[] {
  return element ? [element, ...listAncestors(element.parentElement)] : [];
}
