import { usePathname } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';

import type { PracticeQuestionProps } from '@/components/questions/practice-question';
import { QuestionView } from '@/components/questions/question-view';
import { AppProvider } from '@/components/shell/app-provider';
import type { Question } from '@/shared/questions/question';
import type { Accent } from '@/shared/settings/settings';

import { advanceTime } from './interactions';
import { accessStoredData, createGuestDevice, type TestDevice } from './test-device';

function PathnameScreen(): ReactElement {
  return <Text>{usePathname()}</Text>;
}

/** Renders `QuestionView` alone. The word route shows only its pathname. */
export async function renderQuestion(
  props: ComponentProps<typeof QuestionView>,
  accent?: Accent,
): Promise<TestDevice> {
  const device = await createGuestDevice();
  if (accent) await accessStoredData(device, ({ settings }) => settings.changeSettings({ accent }));
  renderRouter(
    { index: () => <QuestionView {...props} />, 'word/[id]': PathnameScreen },
    {
      wrapper: ({ children }: React.PropsWithChildren) => (
        <AppProvider services={device}>{children}</AppProvider>
      ),
    },
  );
  await advanceTime(0);
  return device;
}

export async function renderPracticeQuestion(
  question: Question,
  props: Partial<PracticeQuestionProps> = {},
): Promise<{ device: TestDevice; onAnswer: jest.Mock }> {
  const onAnswer = jest.fn();
  const device = await renderQuestion({
    mode: 'practice',
    question,
    continueLabel: 'Next',
    onAnswer,
    onContinue: jest.fn(),
    ...props,
  });
  return { device, onAnswer };
}
