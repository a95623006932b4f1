import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ExamMenu } from '@/components/exam/exam-menu';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { BackButton } from '@/components/ui/back-button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { FILTER_LABELS } from '@/components/words/search/filter-chips';
import { OtherExamsNote } from '@/components/words/search/other-exams-note';
import { useQuizSetup } from '@/hooks/quiz/use-quiz-setup';
import { useSetting } from '@/hooks/use-setting';
import { useGroupParams } from '@/hooks/words/use-group-params';
import type { ExamSelection } from '@/shared/catalog/exams';
import {
  MAX_QUESTION_COUNT,
  MIN_QUESTION_COUNT,
  MIN_SOURCE_WORD_COUNT,
} from '@/shared/quiz/quiz-limits';
import { QUIZ_SOURCES } from '@/shared/quiz/quiz-session';
import { formatCount } from '@/shared/text/format-count';
import type { WordGroup } from '@/shared/words/word-group';

import { AiQuizCard } from './ai-quiz-card';
import { PracticeSection } from './practice-section';
import { TOO_FEW_WORDS_MESSAGE } from './quiz-text';
import { UnfinishedQuiz } from './unfinished-quiz';

export function QuizSetupScreen(): ReactElement {
  const [exam] = useSetting('selectedExam');

  return (
    <Screen>
      <Header
        title="Quiz"
        left={
          <IconButton
            label="Past quizzes"
            icon="time-outline"
            onPress={() => router.push('/quizzes')}
          />
        }
        right={<ExamMenu />}
      />
      <ScrollContent>
        <UnfinishedQuiz />
        <QuizSetupForm exam={exam} />
      </ScrollContent>
    </Screen>
  );
}

export function GroupQuizSetupScreen(): ReactElement {
  const { group, exam } = useGroupParams();
  if (!group) return <NotFoundScreen subject="group" />;

  return (
    <Screen>
      <Header title="Quiz" left={<BackButton />} />
      <ScrollContent>
        <QuizSetupForm exam={exam} group={group} />
      </ScrollContent>
    </Screen>
  );
}

function QuizSetupForm({ exam, group }: { exam: ExamSelection; group?: WordGroup }): ReactElement {
  const { setup, sourceWordCount, otherExamWords, setFilter, setQuestionCount } = useQuizSetup({
    exam,
    group: group?.key,
  });
  const hasEnoughWords = sourceWordCount >= MIN_SOURCE_WORD_COUNT;

  return (
    <>
      <Section title="Words to ask">
        {group && <Text variant="heading">{group.title}</Text>}
        <ChipGroup
          label="Quiz source"
          options={QUIZ_SOURCES}
          value={setup.filter}
          getOptionLabel={(source) => FILTER_LABELS[source]}
          maxColumnCount={2}
          onChange={setFilter}
        />
        {hasEnoughWords ? (
          <Text variant="caption">
            {Math.min(setup.questionCount, sourceWordCount)} questions from{' '}
            {formatCount(sourceWordCount, 'word')}
          </Text>
        ) : (
          <Notice message={TOO_FEW_WORDS_MESSAGE} />
        )}
        <OtherExamsNote words={otherExamWords} />
      </Section>
      <Stepper
        label="Questions"
        value={setup.questionCount}
        min={MIN_QUESTION_COUNT}
        max={MAX_QUESTION_COUNT}
        onChange={setQuestionCount}
      />
      <AiQuizCard setup={setup} isDisabled={!hasEnoughWords} />
      <PracticeSection setup={setup} />
    </>
  );
}
