import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDraft } from '@/hooks/use-draft';
import { useWordImport } from '@/hooks/import-export/use-word-import';
import { ImportError } from '@/shared/import-export/import-error';

import { ImportResult } from './import-result';

export function ImportScreen(): ReactElement {
  const { result, isReading, matchPickedFile, matchText, clearResult } = useWordImport();
  const [pastedText, setPastedText] = useDraft('import');

  return (
    <Screen>
      <Header title="Import" left={<BackButton />} />
      {result && !(result instanceof ImportError) ? (
        <ImportResult match={result} onRestart={clearResult} />
      ) : (
        <ScrollContent>
          <Text color="$mutedText">
            Bring a list from a class or another app: one word a line, a CSV or TSV file, or a text
            export from Anki or Quizlet.
          </Text>
          <Button
            label="Choose a file"
            icon="document-text-outline"
            tone="neutral"
            isLoading={isReading}
            onPress={matchPickedFile}
          />
          {result && <Notice icon="warning" message={result.message} />}
          <Section title="Or paste a list">
            <TextField
              label="Word list"
              placeholder={'abate\ncandor\nlaconic'}
              value={pastedText}
              autoCapitalize="none"
              autoCorrect={false}
              minHeight={120}
              multiline
              onChangeText={setPastedText}
            />
          </Section>
          <Button
            label="Find these words"
            isDisabled={pastedText.trim() === ''}
            onPress={() => matchText(pastedText)}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
