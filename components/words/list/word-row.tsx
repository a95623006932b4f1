import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { UnlockSheet } from '@/components/bonus/unlock-sheet';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { openWord } from '@/hooks/navigation';
import { useWordProgress } from '@/hooks/use-progress';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';

const MARKERS = [
  { field: 'favorite', label: 'favorite', icon: 'heart', color: 'danger' },
  { field: 'bookmarked', label: 'bookmarked', icon: 'bookmark', color: 'linkText' },
  { field: 'mastered', label: 'mastered', icon: 'checkmark-circle', color: 'successText' },
  { field: 'isLocked', label: 'locked', icon: 'lock-closed', color: 'mutedText' },
] as const;

interface WordRowProps {
  word: Word;
  /** The text under the headword, unless the word is locked. */
  detail?: string;
  /** Shown under `detail`. */
  children?: ReactNode;
}

export function WordRow({ word, detail, children }: WordRowProps): ReactElement {
  const headword = useHeadword(word);
  const progress = useWordProgress(word);
  // FlashList reuses a row for other words, and this state resets when it does.
  const [isUnlockOpen, setIsUnlockOpen] = useRecyclingState(false, [word.id]);
  const markers = MARKERS.filter(({ field }) => progress[field]);
  const subtitle = progress.isLocked ? 'Bonus word' : (detail ?? word.partOfSpeech ?? 'My word');

  return (
    <Column testID={`word-row-${word.id}`}>
      <ListRow
        aria-label={[headword, subtitle, ...markers.map(({ label }) => label)].join(', ')}
        title={headword}
        subtitle={subtitle}
        canWrapAccessory={detail === undefined}
        accessory={
          <Row gap="$xs">
            {markers.map(({ field, icon, color }) => (
              <Icon key={field} name={icon} color={color} size={18} />
            ))}
          </Row>
        }
        onPress={() => (progress.isLocked ? setIsUnlockOpen(true) : openWord(word.id))}
      >
        {children}
      </ListRow>
      {isUnlockOpen && (
        <UnlockSheet
          word={word}
          onUnlocked={() => openWord(word.id)}
          onClose={() => setIsUnlockOpen(false)}
        />
      )}
    </Column>
  );
}
