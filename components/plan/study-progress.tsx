import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { MILLISECONDS_PER_MINUTE } from '@/shared/plan/study-pace';
import { formatCount } from '@/shared/text/format-count';
import type { StudyStep } from '@/stores/plan/study-session';

/** Returns `null` for a session without a time limit. */
export function describeSessionTimeLeft({ context: { remainingMs } }: StudyStep): string | null {
  if (remainingMs === Infinity) return null;
  return remainingMs > 0
    ? `${formatCount(Math.ceil(remainingMs / MILLISECONDS_PER_MINUTE), 'minute')} left`
    : 'Almost done';
}

export function describeRound(step: StudyStep): string {
  return [`Round ${step.context.session.roundNumber}`, describeSessionTimeLeft(step)]
    .filter(Boolean)
    .join(' · ');
}

interface StudyProgressBarProps {
  step: StudyStep;
  appearance?: 'deck';
}

export function StudyProgressBar({
  step: { totalMs, context },
  appearance,
}: StudyProgressBarProps): ReactElement | null {
  if (totalMs === Infinity) return null;
  const percentage = Math.round(100 * clamp(1 - context.remainingMs / totalMs, 0, 1));
  return <ProgressBar label="Time studied" appearance={appearance} value={percentage} max={100} />;
}
