import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useLearnerStores, useServices } from '@/hooks/use-runtime';
import { createStopwatch, type Stopwatch } from '@/shared/time/stopwatch';

/**
 * Adds to a question's time while its screen is focused and the app is in the foreground. The caller
 * flushes before it answers or changes the question. Unmounting does not flush, because that could
 * write a record after sign-out has removed the account's data.
 */
export function useQuestionTimer(quizId: string, questionIndex: number): Stopwatch {
  const { getCurrentTime } = useServices();
  const { quizzes } = useLearnerStores();
  const navigation = useNavigation();
  const stopwatch = useMemo(
    () =>
      createStopwatch(getCurrentTime, (durationMs) =>
        quizzes.addElapsedTime(quizId, questionIndex, durationMs),
      ),
    [getCurrentTime, quizzes, quizId, questionIndex],
  );

  useEffect(() => {
    const updateRunning = (appState = AppState.currentState): void =>
      stopwatch.setRunning(
        navigation.isFocused() && !['background', 'inactive'].includes(appState),
      );
    const subscription = AppState.addEventListener('change', updateRunning);
    const listenerRemovers = [
      navigation.addListener('focus', () => updateRunning()),
      navigation.addListener('blur', () => stopwatch.setRunning(false)),
      navigation.addListener('beforeRemove', () => stopwatch.setRunning(false)),
    ];
    updateRunning();

    return () => {
      subscription.remove();
      listenerRemovers.forEach((removeListener) => removeListener());
    };
  }, [navigation, stopwatch]);

  return stopwatch;
}
