import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/hooks/navigation';
import { useStudySession } from '@/hooks/plan/use-study-session';
import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoredData } from '@/hooks/use-stored-data';
import type { StudyMode } from '@/stores/plan/study-session';

import { StudyExercise } from './study-exercise';

export function StudyScreen(): ReactElement {
  const { mode = 'today' } = useLocalSearchParams<{ mode?: StudyMode }>();
  const { ownerId, questionResults } = useLearnerStores();
  const isLoaded = useStoredData(questionResults.loadResults);
  return (
    <Screen>
      {isLoaded ? <StudySession key={ownerId} mode={mode} /> : <StudyHeader mode={mode} />}
    </Screen>
  );
}

function StudyHeader({ mode, children }: { mode: StudyMode; children?: ReactNode }): ReactElement {
  return (
    <Header
      title={mode === 'missed' ? 'Most missed' : 'Today'}
      left={<IconButton label="Finish later" icon="close" onPress={navigateBack} />}
      right={children}
    />
  );
}

function StudySession({ mode }: { mode: StudyMode }): ReactElement {
  const controls = useStudySession(mode);
  return (
    <>
      <StudyHeader mode={mode}>
        {controls.step.canUndo && (
          <IconButton label="Undo" icon="arrow-undo" onPress={controls.undoStep} />
        )}
      </StudyHeader>
      <StudyExercise controls={controls} />
    </>
  );
}
