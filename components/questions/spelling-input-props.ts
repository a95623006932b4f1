import { Platform, type TextInputProps } from 'react-native';

import { expandPhrase } from '@/shared/catalog/phrase-notation';
import { toWordId } from '@/shared/catalog/word-id';

const ASCII_PATTERN = /^[ -~]*$/;

/** Returns the props that stop a keyboard from spelling `expectedText` for the learner. */
export function getSpellingInputProps(expectedText: string): TextInputProps {
  // Android keyboards may ignore the flag that `autoCorrect` sets, but suggest nothing for a password.
  const latinKeyboardType = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';
  return {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    importantForAutofill: 'no',
    // A custom word can be in another script.
    keyboardType: ASCII_PATTERN.test(toWordId(expandPhrase(expectedText)))
      ? latinKeyboardType
      : 'default',
    spellCheck: false,
    textContentType: 'none',
  };
}
