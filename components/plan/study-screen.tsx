import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CardStack } from '@/components/deck/card-stack';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/hooks/navigation';
import { useStudySession, type StudyMode } from '@/hooks/plan/use-study-session';
import { useLearnerStores } from '@/hooks/use-runtime';

import { StudySummary } from './study-summary';

const ANSWER_LABELS = { left: 'Again', right: 'Got it' };

export function StudyScreen(): ReactElement {
  const { mode = 'today' } = useLocalSearchParams<{ mode?: StudyMode }>();
  return <StudySession key={useLearnerStores().ownerId} mode={mode} />;
}

function StudySession({ mode }: { mode: StudyMode }): ReactElement {
  const { queue, answerCard, undoAnswer } = useStudySession(mode);
  const card = queue.cards[queue.cardIndex];

  return (
    <Screen>
      <Header
        title={mode === 'missed' ? 'Most missed' : 'Today'}
        left={<IconButton label="Finish later" icon="close" onPress={navigateBack} />}
        right={
          <IconButton
            label="Undo"
            icon="arrow-undo"
            isDisabled={!undoAnswer}
            onPress={() => undoAnswer?.()}
          />
        }
      />
      {card ? (
        <CardStack
          word={card.word}
          cardIndex={queue.cardIndex}
          cardCount={queue.cards.length}
          caption={card.isRetry ? 'One more try' : 'Do you know this word?'}
          labels={ANSWER_LABELS}
          requiresFlip
          onAnswer={answerCard}
        />
      ) : (
        <StudySummary queue={queue} />
      )}
    </Screen>
  );
}
