import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useWordProgress } from '@/hooks/use-progress';
import { useLearnerStores } from '@/hooks/use-runtime';
import { useStorageStatus } from '@/hooks/use-storage-status';
import type { Word } from '@/shared/catalog/word-schema';
import { MAX_STORED_NOTE_LENGTH, MAX_TYPED_NOTE_LENGTH } from '@/shared/progress/word-progress';
import { truncateText } from '@/shared/text/text-schema';

const SAVED_STATUS = { label: 'Saved', icon: 'checkmark-circle', color: 'successText' } as const;
const UNSAVED_STATUS = { label: 'Not saved yet', icon: 'warning', color: 'dangerText' } as const;

interface NoteFieldProps {
  word: Word;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

/** Saves the note at each keystroke. */
export function NoteField({ word, isFocused, onFocusChange }: NoteFieldProps): ReactElement {
  const { changeProgress } = useLearnerStores().progress;
  const { note } = useWordProgress(word);
  // Notes that a sync has joined can exceed the limit for typing, and an edit must not cut them.
  const maxLength =
    note.length > MAX_TYPED_NOTE_LENGTH ? MAX_STORED_NOTE_LENGTH : MAX_TYPED_NOTE_LENGTH;

  return (
    <Section title="My note">
      <TextField
        label="My note"
        placeholder="Add a memory hook"
        value={note}
        maxLength={maxLength}
        multiline
        onChangeText={(text) =>
          changeProgress(word.id, {
            note: truncateText(text, maxLength),
          })
        }
        onFocusChange={onFocusChange}
      />
      {note.length >= maxLength && (
        <Text variant="caption">A note holds up to {maxLength} characters.</Text>
      )}
      {(isFocused || note !== '') && (
        <Row justifyContent="flex-end">
          {note !== '' && <SaveStatus />}
          {isFocused && (
            <Button
              label="Done"
              size="small"
              tone="neutral"
              maxFontScale={LIMITED_FONT_SCALE}
              onPress={() => Keyboard.dismiss()}
            />
          )}
        </Row>
      )}
    </Section>
  );
}

function SaveStatus(): ReactElement {
  const { label, icon, color } = useStorageStatus().hasWriteFailure ? UNSAVED_STATUS : SAVED_STATUS;
  return (
    <Row flex={1} gap="$xxs">
      <Icon name={icon} color={color} size={16} />
      <Text variant="caption" color={`$${color}`} flex={1}>
        {label}
      </Text>
    </Row>
  );
}
