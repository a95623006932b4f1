import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import type { SearchInput } from '@/hooks/words/use-search-input';

const MAX_SEARCH_LENGTH = 64;

interface SearchFieldProps {
  input: SearchInput;
  placeholder: string;
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({
  input,
  placeholder,
  label = 'Search words',
  autoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      icon="search"
      value={input.text}
      placeholder={placeholder}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={input.setText}
      accessory={
        input.text !== '' && (
          <Touchable
            aria-label="Clear search"
            style={{ alignItems: 'center' }}
            onPress={() => input.setText('')}
          >
            {(isPressed) => <Icon name="close" color={isPressed ? 'linkText' : 'text'} />}
          </Touchable>
        )
      }
    />
  );
}
