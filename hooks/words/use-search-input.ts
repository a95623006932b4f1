import { useEffect, useEffectEvent, useState } from 'react';

export const SEARCH_DEBOUNCE_MS = 200;

export interface SearchInput {
  text: string;
  setText: (text: string) => void;
}

/** Holds the text of a search field, and calls `onSearch` with it, trimmed, once typing has paused. */
export function useSearchInput(appliedText: string, onSearch: (text: string) => void): SearchInput {
  const [text, setText] = useState(appliedText);
  const applySearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (text.trim() === appliedText) return;
    const timer = setTimeout(() => applySearch(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, appliedText]);

  return { text, setText };
}
