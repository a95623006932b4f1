import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { FormField } from '@/components/ui/form-field';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextButton } from '@/components/ui/text-button';
import type { ImportEntry } from '@/shared/import-export/import-entry';
import { isTermReplaced, type ImportItem } from '@/shared/import-export/match-entries';
import { MAX_HEADWORD_LENGTH } from '@/shared/my-words/custom-word';

import { StepHeader } from './step-header';

interface EntryFormProps {
  item: ImportItem;
  onSave: (entry: ImportEntry) => void;
  onLeaveOut: () => void;
  onClose: () => void;
}

export function EntryForm({ item, onSave, onLeaveOut, onClose }: EntryFormProps): ReactElement {
  const { entry } = item;
  const customEntry = item.status === 'custom' ? item.customEntry : undefined;
  const initialTerm = customEntry?.headword ?? entry.term;
  const initialMeaning = entry.meaning || (customEntry?.meaning ?? '');
  const [term, setTerm] = useState(initialTerm);
  const [meaning, setMeaning] = useState(initialMeaning);
  const isTermEdited = term !== initialTerm;
  const isTermTooLong = term.trim().length > MAX_HEADWORD_LENGTH;

  function saveEntry(): void {
    const isKeptAsWritten = entry.isKeptAsWritten && !isTermEdited;
    onSave({ ...entry, term: term.trim(), meaning: meaning.trim(), isKeptAsWritten });
    onClose();
  }

  function keepTermAsWritten(): void {
    onSave({ ...entry, meaning: meaning.trim(), isKeptAsWritten: true });
    onClose();
  }

  function leaveOutEntry(): void {
    onLeaveOut();
    onClose();
  }

  return (
    <>
      <StepHeader
        title="Edit entry"
        hasEdits={isTermEdited || meaning !== initialMeaning}
        onBack={onClose}
      />
      <ScrollContent>
        <FormField
          label="Word or phrase"
          value={term}
          error={isTermTooLong ? `Use at most ${MAX_HEADWORD_LENGTH} characters.` : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setTerm}
        />
        <FormField
          label="Meaning"
          placeholder="In any language"
          value={meaning}
          minHeight={88}
          multiline
          onChangeText={setMeaning}
        />
        {isTermReplaced(item) && !isTermEdited && (
          <Button
            label={`Keep “${entry.term}” as written`}
            tone="neutral"
            onPress={keepTermAsWritten}
          />
        )}
        <TextButton label="Leave this out" size="large" onPress={leaveOutEntry} />
      </ScrollContent>
      <Footer>
        <Button label="Save" isDisabled={term.trim() === '' || isTermTooLong} onPress={saveEntry} />
      </Footer>
    </>
  );
}
