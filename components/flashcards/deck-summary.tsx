import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StatisticGrid } from '@/components/ui/statistic-grid';
import { formatCount, formatNumber } from '@/shared/text/format-count';

interface DeckSummaryProps {
  cardCount: number;
  masteredCount: number;
  onRepeatUnmastered: () => void;
  onRestart: () => void;
}

export function DeckSummary({
  cardCount,
  masteredCount,
  onRepeatUnmastered,
  onRestart,
}: DeckSummaryProps): ReactElement {
  const unmasteredCount = cardCount - masteredCount;
  return (
    <EmptyState title="Deck finished" hint={`You went through ${formatCount(cardCount, 'card')}.`}>
      <StatisticGrid
        statistics={[
          { label: 'Mastered', value: formatNumber(masteredCount) },
          { label: 'Still learning', value: formatNumber(unmasteredCount) },
        ]}
      />

      {unmasteredCount > 0 && (
        <Button label="Repeat the ones I'm learning" onPress={onRepeatUnmastered} />
      )}
      <Button label="Start over" tone="neutral" onPress={onRestart} />
    </EmptyState>
  );
}
