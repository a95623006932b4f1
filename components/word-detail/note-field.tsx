import type { ReactElement } from 'react';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWordProgress } from '@/hooks/use-progress';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { Word } from '@/shared/catalog/word-schema';
import { MAX_NOTE_LENGTH } from '@/shared/progress/word-progress';
import { removeUnstorableCharacters } from '@/shared/text/text-schema';

interface NoteFieldProps {
  word: Word;
  onFocusChange: (isFocused: boolean) => void;
}

/** Saves the note at each keystroke. */
export function NoteField({ word, onFocusChange }: NoteFieldProps): ReactElement {
  const { changeProgress } = useLearnerStores().progress;
  const { note } = useWordProgress(word);

  return (
    <Section title="My note">
      <TextField
        label="My note"
        placeholder="Add a memory hook"
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={(text) =>
          changeProgress(word.id, {
            note: removeUnstorableCharacters(text.slice(0, MAX_NOTE_LENGTH)),
          })
        }
        onFocusChange={onFocusChange}
      />
      {note.length >= MAX_NOTE_LENGTH && (
        <Text variant="caption">A note holds up to {MAX_NOTE_LENGTH} characters.</Text>
      )}
    </Section>
  );
}
