declare module 'wink-lexicon/src/wn-*' {
  /** Maps an irregular form to its base form. */
  const baseWordsByForm: Record<string, string>;
  export default baseWordsByForm;
}
