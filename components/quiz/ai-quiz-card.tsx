import type { ReactElement } from 'react';

import { ProviderChips } from '@/components/assistant/provider-chips';
import { RemainingCalls } from '@/components/assistant/remaining-calls';
import { Button } from '@/components/ui/button';
import { Card, Row } from '@/components/ui/layout';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Text } from '@/components/ui/text';
import { useStartAiQuiz } from '@/hooks/quiz/use-start-ai-quiz';
import { useIsOnline } from '@/hooks/use-is-online';
import { useAccount } from '@/hooks/use-runtime';
import { useSetting, useSettingOverride } from '@/hooks/use-setting';
import type { QuizSetup } from '@/stores/quiz/quiz-store';

interface AiQuizCardProps {
  setup: QuizSetup;
  isDisabled: boolean;
}

export function AiQuizCard({ setup, isDisabled }: AiQuizCardProps): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const startAiQuiz = useStartAiQuiz();
  const [selectedExam] = useSetting('selectedExam');
  const [provider, setProvider] = useSettingOverride('defaultProvider');

  return (
    <Card>
      <Row flexWrap="wrap" justifyContent="space-between">
        <Text variant="heading" role="heading">
          AI quiz
        </Text>
        {account && <RemainingCalls account={account} />}
      </Row>
      <Text variant="caption">
        New questions in {selectedExam ?? 'exam'} style, written by your assistant.
      </Text>
      <ProviderChips value={provider} onChange={setProvider} />
      <OfflineNotice />
      <Button
        label="Generate"
        icon="sparkles"
        isDisabled={isDisabled || !isOnline}
        onPress={() => startAiQuiz(setup, provider)}
      />
    </Card>
  );
}
