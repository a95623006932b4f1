import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { ExamChips } from '@/components/exam/exam-chips';
import { AccentChips, TranslationChips } from '@/components/settings/language-chips';
import { ChipGroup } from '@/components/ui/chip-group';
import { DateTimeRow } from '@/components/ui/date-time-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { usePlanOverview } from '@/hooks/plan/use-plan-overview';
import { useSetting } from '@/hooks/use-setting';
import { formatLocalDate } from '@/shared/time/format-date';
import { addDays, countDaysBetween, toLocalDate } from '@/shared/time/local-date';

import { describePace } from './plan-text';

const WEEK_OPTIONS = [4, 8, 12];
const DEFAULT_PICKER_DAYS = 56;
const MINUTE_OPTIONS = [5, 10, 15, 20, 30, 45, 60];

/** Edits the plan's settings. Each change is saved at once. */
export function PlanForm(): ReactElement {
  const overview = usePlanOverview();
  const { today } = overview;
  const [exam] = useSetting('selectedExam');
  const [examDate, setExamDate] = useSetting('examDate');
  const [dailyMinutes, setDailyMinutes] = useSetting('dailyMinutes');

  return (
    <ScrollContent>
      <Section title="Which exam?">
        <ExamChips maxColumnCount={4} />
        {exam === 'IELTS' && <AccentChips />}
        {(exam === 'IELTS' || exam === 'TOEFL') && <TranslationChips />}
      </Section>
      <Section title="When is it?">
        <ChipGroup
          label="Time to the exam"
          options={[null, ...WEEK_OPTIONS.map((weekCount) => addDays(today, 7 * weekCount))]}
          value={examDate}
          getOptionLabel={(date) =>
            date ? `${countDaysBetween(today, date) / 7} weeks` : 'No date'
          }
          maxColumnCount={2}
          onChange={setExamDate}
        />
        <DateTimeRow
          title="Exam date"
          subtitle={examDate ? formatLocalDate(examDate) : 'Optional'}
          mode="date"
          value={parseISO(
            examDate && examDate >= today ? examDate : addDays(today, DEFAULT_PICKER_DAYS),
          )}
          minimumDate={parseISO(today)}
          onChange={(date) => setExamDate(toLocalDate(date.getTime()))}
        />
      </Section>
      <Section title="How long each day?">
        <ChipGroup
          label="Minutes a day"
          options={MINUTE_OPTIONS}
          value={dailyMinutes}
          getOptionLabel={(minutes) => `${minutes} min`}
          maxColumnCount={4}
          onChange={setDailyMinutes}
        />
        <Text variant="caption">{describePace(overview)}</Text>
      </Section>
    </ScrollContent>
  );
}
