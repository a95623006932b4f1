import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { formatLocalDate } from '@/shared/time/format-date';
import { toLocalDate, type LocalDate } from '@/shared/time/local-date';

import { CalendarDay, CELL_WIDTH_PERCENTAGE } from './calendar-day';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

interface StudyCalendarProps {
  today: LocalDate;
  examDate: LocalDate | null;
}

export function StudyCalendar({ today, examDate }: StudyCalendarProps): ReactElement {
  const studyDays = useStoreWhileFocused(useLearnerStores().studyDays).listStudyDays();
  const [monthOffset, setMonthOffset] = useState(0);

  const studyDates = new Set(studyDays.map((day) => day.date));
  const start = addMonths(startOfMonth(parseISO(today)), monthOffset);
  const dates = eachDayOfInterval({ start, end: endOfMonth(start) }).map((day) =>
    toLocalDate(day.getTime()),
  );
  const isExamLater = examDate !== null && parseISO(examDate) > endOfMonth(start);

  return (
    <Card gap="$xxs" padding="$sm">
      <Row>
        <IconButton
          label="Previous month"
          icon="chevron-back"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text variant="label" flex={1} textAlign="center">
          {format(start, 'MMMM yyyy')}
        </Text>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          isDisabled={monthOffset >= 0 && !isExamLater}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" allowFontScaling={false} flex={1} textAlign="center">
            {initial}
          </Text>
        ))}
      </Row>
      <Row flexWrap="wrap" gap={0}>
        <Column width={`${start.getDay() * CELL_WIDTH_PERCENTAGE}%`} />
        {dates.map((date) => (
          <CalendarDay
            key={date}
            date={date}
            isStudied={studyDates.has(date)}
            isToday={date === today}
            isExamDay={date === examDate}
          />
        ))}
      </Row>
      {examDate && (
        <Row gap="$xxs" justifyContent="center">
          <Icon name="flag" size={14} color="mutedText" />
          <Text variant="caption" flexShrink={1}>
            Exam day: {formatLocalDate(examDate)}
          </Text>
        </Row>
      )}
    </Card>
  );
}
