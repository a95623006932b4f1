import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { ReportButton } from '@/components/feedback/report-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Card, Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { navigateBack } from '@/hooks/navigation';
import { useChangeAnnouncement } from '@/hooks/use-change-announcement';
import type { QuizQuestion } from '@/shared/quiz/quiz-session';
import { isAnsweredCorrectly } from '@/shared/quiz/quiz-transitions';

import { AnswerOption, type OptionState } from './answer-option';

interface QuestionScreenProps {
  question: QuizQuestion;
  questionCount: number;
  onAnswer: (chosenIndex: number) => void;
  onContinue: () => void;
}

function getOptionState(
  { chosenIndex, correctIndex }: QuizQuestion,
  optionIndex: number,
): OptionState {
  if (chosenIndex === null) return 'selectable';
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === chosenIndex ? 'incorrect' : 'unchosen';
}

/** The report is displayed, so it includes the key only once the question is answered. */
function formatQuestion({
  stem,
  options,
  chosenIndex,
  correctIndex,
  explanation,
}: QuizQuestion): string {
  const keyLines = chosenIndex === null ? [] : [`Answer: ${options[correctIndex]}`, explanation];
  return [stem, ...options.map((option) => `• ${option}`), ...keyLines].join('\n');
}

export function QuestionScreen({
  question,
  questionCount,
  onAnswer,
  onContinue,
}: QuestionScreenProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const questionNumber = question.index + 1;
  const isAnswered = question.chosenIndex !== null;
  const isCorrect = isAnsweredCorrectly(question);
  const verdict = isCorrect ? 'Correct' : 'Not quite';
  useChangeAnnouncement(isAnswered ? `${verdict}. ${question.explanation}` : '');

  return (
    <Screen>
      <Header
        title={`Question ${questionNumber} of ${questionCount}`}
        left={<IconButton label="Finish later" icon="close" onPress={navigateBack} />}
      />
      <ScrollContent ref={scrollViewRef}>
        <Row>
          <Column flex={1}>
            <ProgressBar
              label="Quiz progress"
              value={question.index + Number(isAnswered)}
              max={questionCount}
            />
          </Column>
          <ReportButton subject="question" text={formatQuestion(question)} />
        </Row>
        <Text variant="heading" marginVertical="$sm" testID="question-stem">
          {question.stem}
        </Text>
        {question.options.map((option, index) => (
          <AnswerOption
            key={index}
            text={option}
            state={getOptionState(question, index)}
            onPress={() => onAnswer(index)}
          />
        ))}
        {isAnswered && (
          <View onLayout={() => scrollViewRef.current?.scrollToEnd()}>
            <Card backgroundColor="$tint" gap="$xxs">
              <Text variant="label" color={isCorrect ? '$successText' : '$dangerText'}>
                {verdict}
              </Text>
              <Text>{question.explanation}</Text>
            </Card>
          </View>
        )}
      </ScrollContent>
      {isAnswered && (
        <Footer>
          <Button
            label={questionNumber < questionCount ? 'Next question' : 'See results'}
            size="large"
            onPress={onContinue}
          />
        </Footer>
      )}
    </Screen>
  );
}
