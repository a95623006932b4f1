const PHONE_BEHAVIOUR_CSS = `
  /* A phone keeps the layout and scroll position of a covered screen; display: none does not. */
  [style*='display: none'] { display: flex !important; visibility: hidden; }
  /* A multiline field on a phone grows with its text. */
  textarea { field-sizing: content; }
`;

export function installBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_BEHAVIOUR_CSS;
  document.head.append(style);
}
