import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useLearnerStores } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';

/** Suggests UK English to an IELTS learner who has never chosen an accent. */
export function AccentSuggestion(): ReactElement | null {
  const { settings } = useLearnerStores();
  const [, setAccent] = useSetting('accent');
  const isSuggested = useStore(
    settings,
    ({ selectedExam, fieldUpdatedAt }) => selectedExam === 'IELTS' && !fieldUpdatedAt.accent,
  );
  if (!isSuggested) return null;

  return (
    <Card backgroundColor="$tint" paddingVertical="$md">
      <Text variant="label">Taking IELTS? We suggest British spelling and pronunciation.</Text>
      <Row flexWrap="wrap" columnGap="$lg">
        <Button label="Use UK English" size="small" onPress={() => setAccent('en-GB')} />
        <TextButton label="Keep US English" onPress={() => setAccent('en-US')} />
      </Row>
    </Card>
  );
}
