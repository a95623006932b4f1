import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Card, Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { formatLocalDate } from '@/shared/time/format-date';
import type { LocalDate } from '@/shared/time/local-date';

/** Just under a seventh, so that rounding never wraps the last cell of a week. */
export const CELL_WIDTH_PERCENTAGE = 14.28;
const DIAMETER = 34;

interface CalendarDayProps {
  date: LocalDate;
  isStudied: boolean;
  isToday: boolean;
  isExamDay: boolean;
}

/** A studied day is both filled and outlined, so it does not depend on colour. */
export function CalendarDay({
  date,
  isStudied,
  isToday,
  isExamDay,
}: CalendarDayProps): ReactElement {
  const labels = [formatLocalDate(date, 'MMMM d'), isExamDay && 'exam day', isStudied && 'studied'];
  return (
    <Column
      accessible
      aria-label={labels.filter(Boolean).join(', ')}
      alignItems="center"
      paddingVertical={2}
      width={`${CELL_WIDTH_PERCENTAGE}%`}
    >
      <Card
        alignItems="center"
        backgroundColor={isStudied ? '$primary' : 'transparent'}
        borderColor={isStudied || isExamDay ? '$outline' : 'transparent'}
        borderRadius={isExamDay ? '$sm' : '$round'}
        gap={0}
        height={DIAMETER}
        justifyContent="center"
        padding={0}
        width={DIAMETER}
      >
        {isExamDay && (
          <Icon name="flag" size={10} color={isStudied ? 'textOnFill' : 'dangerText'} />
        )}
        <Text
          variant="label"
          allowFontScaling={false}
          lineHeight={18}
          color={isStudied ? '$textOnFill' : '$mutedText'}
          textDecorationLine={isToday ? 'underline' : 'none'}
        >
          {formatLocalDate(date, 'd')}
        </Text>
      </Card>
    </Column>
  );
}
