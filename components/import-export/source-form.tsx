import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { WordImport } from '@/hooks/import-export/use-word-import';

import { TaskStatus } from './task-status';

export function SourceForm({ wordImport }: { wordImport: WordImport }): ReactElement {
  const { isBusy, pastedText } = wordImport;

  return (
    <>
      <Header title="Import" left={<BackButton />} />
      <ScrollContent>
        <Text color="$mutedText">
          Bring your words, with their meanings: a text, CSV or Excel file, an Anki deck, a Quizlet
          export, or the vocab.db file of a Kindle.
        </Text>
        <Button
          label="Choose a file"
          icon="document-text-outline"
          tone="neutral"
          isLoading={isBusy}
          onPress={wordImport.previewPickedFile}
        />
        <TaskStatus task={wordImport} />
        <Section title="Or paste a list">
          <TextField
            label="Word list"
            placeholder={'abate\ncandor\ncarbon sink - a store of carbon'}
            value={pastedText}
            autoCapitalize="none"
            autoCorrect={false}
            minHeight={120}
            multiline
            onChangeText={wordImport.setPastedText}
          />
        </Section>
      </ScrollContent>
      <Footer>
        <Button
          label="Find these words"
          isDisabled={isBusy || pastedText.trim() === ''}
          onPress={wordImport.previewPastedText}
        />
      </Footer>
    </>
  );
}
