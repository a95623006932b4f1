const PHONE_BEHAVIOUR_CSS = `
  /* A phone keeps the layout and scroll position of a covered screen; display: none does not. */
  [style*='display: none'] { display: flex !important; visibility: hidden; }
  /* A multiline field on a phone grows with its text. */
  textarea { field-sizing: content; }
  /* A phone draws no focus ring around a field. */
  input, textarea { outline: none; }
  /* A phone scrolls a card's text; in a browser, each GestureDetector sets touch-action: none. */
  [data-testid='card-face'], [data-testid='card-face'] *, [data-testid='card-link'] {
    touch-action: pan-y !important;
  }
  /* On a phone, React Native's Text inherits from Tamagui's Text around it. */
  .is_Text [dir='auto'] { color: inherit !important; font: inherit !important; }
`;

export function installBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_BEHAVIOUR_CSS;
  document.head.append(style);
}
