import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeDaysLeft, describeTimeLeft, describeToday } from '@/components/plan/plan-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Card, Column, Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import type { PlanOverview } from '@/shared/plan/plan-overview';
import { getDailyBudgetMs } from '@/shared/plan/study-pace';
import { EXTRA_MINUTES } from '@/stores/plan/study-session';

export function PlanCard({ overview }: { overview: PlanOverview }): ReactElement {
  const percentage = Math.floor(100 * (1 - overview.remainingMs / getDailyBudgetMs(overview)));
  const daysLeft = describeDaysLeft(overview);
  const timeLeft = describeTimeLeft(overview);

  return (
    <Card backgroundColor="$primary" gap="$md">
      <Row>
        <Column flex={1}>
          <Touchable
            aria-label={`${daysLeft}, ${timeLeft}`}
            accessibilityHint="Changes your plan"
            onPress={() => router.push('/plan')}
          >
            {(isPressed) => (
              <Column y={isPressed ? 2 : 0}>
                <Row gap="$xs">
                  <Text
                    variant="overline"
                    color="$textOnFill"
                    flexShrink={1}
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                  >
                    {daysLeft}
                  </Text>
                  <Icon name="create-outline" size={16} color="textOnFill" />
                </Row>
                <Text
                  variant="display"
                  color="$textOnFill"
                  fontSize={26}
                  lineHeight={34}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {timeLeft}
                </Text>
              </Column>
            )}
          </Touchable>
          <Text color="$textOnFill" fontSize={15} lineHeight={20}>
            {describeToday(overview)}
          </Text>
        </Column>
        <Mascot size={64} />
      </Row>
      <ProgressBar label="Today's plan" appearance="onPrimary" value={percentage} max={100} />
      <StudyButton overview={overview} />
    </Card>
  );
}

function StudyButton({ overview }: { overview: PlanOverview }): ReactElement {
  const { reviewCount, hasNewWords, remainingMs, usedMs } = overview;
  if (reviewCount === 0 && !hasNewWords)
    return <Button label="Take a quiz" tone="neutral" onPress={() => router.navigate('/quiz')} />;
  if (remainingMs === 0)
    return (
      <Button
        label={`Study ${EXTRA_MINUTES} more minutes`}
        tone="neutral"
        onPress={() => router.push('/study?mode=extra')}
      />
    );
  return (
    <Button
      label={usedMs > 0 ? 'Continue studying' : 'Start studying'}
      tone="neutral"
      onPress={() => router.push('/study')}
    />
  );
}
