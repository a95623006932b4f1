import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useCopyText } from '@/hooks/use-copy-text';
import { useProgressView } from '@/hooks/use-progress';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { formatCount, formatNumber } from '@/shared/text/format-count';
import type { WordListMatch } from '@/shared/import-export/match-word-list';

const MAX_LISTED_TERM_COUNT = 60;

function formatTermList(terms: string[]): string {
  const omittedCount = terms.length - MAX_LISTED_TERM_COUNT;
  const listedTerms = terms.slice(0, MAX_LISTED_TERM_COUNT).join(', ');
  return omittedCount > 0 ? `${listedTerms} and ${formatNumber(omittedCount)} more` : listedTerms;
}

interface ImportResultProps {
  match: WordListMatch;
  onRestart: () => void;
}

export function ImportResult({ match, onRestart }: ImportResultProps): ReactElement {
  const { services, overlay } = useRuntime();
  const { progress } = useLearnerStores();
  const copyText = useCopyText();
  const { matchedWordIds, unmatchedTerms } = match;
  const view = useProgressView();
  const words = matchedWordIds.flatMap((wordId) => services.catalog.getWord(wordId) ?? []);
  const headwords = words.map((word) =>
    view.isLocked(word) ? `${word.headword} (locked bonus word)` : word.headword,
  );
  const matchedWordCount = formatCount(headwords.length, 'word');

  function markMatches(field: 'bookmarked' | 'favorite', listName: string): void {
    progress.changeManyWords(matchedWordIds.map((wordId) => [wordId, { [field]: true }]));
    overlay.showToast(`Added ${matchedWordCount} to ${listName}.`);
  }

  return (
    <ScrollContent>
      <Card>
        <Text variant="heading" role="heading">
          {matchedWordCount} found
        </Text>
        {headwords.length > 0 ? (
          <>
            <Text>{formatTermList(headwords)}</Text>
            <Text variant="caption">
              Bookmarked words come first in your daily plan. To browse those outside your exam,
              choose All exams.
            </Text>
            <Button
              label="Bookmark them"
              icon="bookmark"
              onPress={() => markMatches('bookmarked', 'Bookmarked')}
            />
            <Button
              label="Add to favorites"
              icon="heart"
              tone="neutral"
              onPress={() => markMatches('favorite', 'Favorites')}
            />
          </>
        ) : (
          <Text>Nothing in this list is in Wordlark.</Text>
        )}
      </Card>
      {unmatchedTerms.length > 0 && (
        <Card backgroundColor="$tint">
          <Text variant="heading" role="heading">
            {formatNumber(unmatchedTerms.length)} not in Wordlark
          </Text>
          <Text>{formatTermList(unmatchedTerms)}</Text>
          <Button
            label="Copy these"
            icon="copy-outline"
            tone="neutral"
            onPress={() => copyText(unmatchedTerms.join('\n'))}
          />
        </Card>
      )}
      <TextButton label="Import another list" onPress={onRestart} />
    </ScrollContent>
  );
}
