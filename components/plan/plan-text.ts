import { estimateCoverage } from '@/shared/plan/coverage';
import { countDaysLeft, FINAL_REVIEW_DAYS } from '@/shared/plan/daily-plan';
import type { PlanContext } from '@/shared/plan/plan-context';
import { formatCount } from '@/shared/text/format-count';

export function describeDaysLeft(context: PlanContext): string {
  const daysLeft = countDaysLeft(context);
  if (daysLeft === null) return 'Set exam date';
  if (daysLeft === 0) return 'Exam today';
  return daysLeft === 1 ? 'Exam tomorrow' : `${daysLeft} days left`;
}

export function describePace(context: PlanContext, startedWordCount: number): string {
  const daysLeft = countDaysLeft(context);
  if (!context.settings.examDate) return "Add an exam date to see how many words you'll cover.";
  if (daysLeft === null) return 'Your exam date has passed. The plan goes on without one.';
  if (daysLeft <= FINAL_REVIEW_DAYS) return 'These last days go to review first. Good luck!';
  const wordCount = estimateCoverage(context, daysLeft, startedWordCount);
  return `At this pace you'll cover about ${formatCount(wordCount, 'word')} by your exam.`;
}
