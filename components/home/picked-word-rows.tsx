import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describePickedWords } from '@/components/plan/plan-text';
import { ListRow } from '@/components/ui/list-row';
import { openWordGroup } from '@/hooks/navigation';
import { forecastPickedWords } from '@/shared/plan/picked-word-forecast';
import type { PlanOverview } from '@/shared/plan/plan-overview';

/** A list's row opens the list. The bookmarks have no screen of their own, so their row studies them. */
export function PickedWordRows({ overview }: { overview: PlanOverview }): ReactElement[] {
  const studyHref = overview.remainingMs > 0 ? '/study' : '/study?mode=extra';
  return forecastPickedWords(overview).map((forecast) => {
    const { list } = forecast;
    return (
      <ListRow
        key={list?.id ?? 'bookmarks'}
        title={list?.name ?? 'Your bookmarks'}
        subtitle={describePickedWords(forecast, overview)}
        icon={list ? 'list-outline' : 'bookmark-outline'}
        onPress={() =>
          list ? openWordGroup({ type: 'list', id: list.id }) : router.push(studyHref)
        }
      />
    );
  });
}
