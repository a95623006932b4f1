import type { ReactElement } from 'react';

import { StatisticGrid } from '@/components/ui/statistic-grid';
import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import { useSetting } from '@/hooks/use-setting';
import { countProgress } from '@/shared/progress/progress-counts';
import { formatNumber } from '@/shared/text/format-count';

export function ProgressCounts(): ReactElement {
  const catalog = useCatalog();
  const [exam] = useSetting('selectedExam');
  const progressView = useProgressView();
  const { seenCount, masteredCount, totalCount } = countProgress(
    catalog.listWords(exam),
    progressView,
  );

  return (
    <StatisticGrid
      statistics={[
        { label: 'Seen', value: formatNumber(seenCount) },
        { label: 'Mastered', value: formatNumber(masteredCount) },
        { label: 'Total', value: formatNumber(totalCount) },
      ]}
    />
  );
}
