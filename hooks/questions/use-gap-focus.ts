import { useRef } from 'react';
import type { TextInput } from 'react-native';

export interface GapFocus {
  registerInput: (partIndex: number, input: TextInput | null) => void;
  setFocusedIndex: (partIndex: number) => void;
  /** Starts at the first gap, and returns to it after the last. */
  focusNextGap: () => void;
}

export function useGapFocus(): GapFocus {
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const focusedIndexRef = useRef(-1);

  return {
    registerInput: (partIndex, input) => {
      inputsRef.current[partIndex] = input;
    },
    setFocusedIndex: (partIndex) => {
      focusedIndexRef.current = partIndex;
    },
    focusNextGap: () => {
      const inputs = inputsRef.current;
      inputs[(focusedIndexRef.current + 1) % inputs.length]?.focus();
    },
  };
}
