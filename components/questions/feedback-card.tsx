import { useState, type ReactElement } from 'react';

import { LookUpWords } from '@/components/dictionary/look-up-words';
import { ReportButton } from '@/components/feedback/report-button';
import { Icon } from '@/components/ui/icon';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCatalog } from '@/hooks/use-catalog';
import { useSetting } from '@/hooks/use-setting';
import { getHeadword } from '@/shared/catalog/localize-word';
import {
  createFeedback,
  formatQuestionReport,
  formatTermNote,
  listUnlinkedWords,
} from '@/shared/questions/answer-feedback';
import type { Answer, Question } from '@/shared/questions/question';

import { TermRow } from './term-row';

const HEADING_STYLES = {
  correct: { icon: 'checkmark-circle', color: 'successText' },
  incorrect: { icon: 'close-circle', color: 'dangerText' },
  unknown: { icon: 'bulb-outline', color: 'text' },
} as const;

interface FeedbackCardProps {
  question: Question;
  answer: Answer;
  /** True if an earlier misspelling was graded in place of `answer`. */
  isMissRecorded?: boolean;
  /** In a timed set, an empty `answer` is an unanswered question. Elsewhere it is "I don't know". */
  isTimed?: boolean;
  isAnnounced?: boolean;
}

export function FeedbackCard({
  question,
  answer,
  isMissRecorded = false,
  isTimed = false,
  isAnnounced = false,
}: FeedbackCardProps): ReactElement {
  const catalog = useCatalog();
  const [accent] = useSetting('accent');
  const [isExpanded, setIsExpanded] = useState(false);
  const { isCorrect, verdict, clue, notes } = createFeedback(catalog, question, answer);
  const mainNotes = notes.filter(({ status }) => status !== 'unchosen');
  const otherNotes = notes.filter(({ status }) => status === 'unchosen');

  const isUnknown = !isTimed && answer.flat().length === 0;
  const heading = isUnknown ? "Here's the answer" : verdict;
  const grade = isCorrect ? 'correct' : 'incorrect';
  const { icon, color } = HEADING_STYLES[isUnknown ? 'unknown' : grade];

  const noteTexts = mainNotes.filter(({ note }) => note).map(formatTermNote);
  const announcement = [`${heading}.`, clue, ...noteTexts].filter(Boolean).join(' ');
  useAnnouncement(isAnnounced ? announcement : null);

  return (
    <Card backgroundColor="$tint" gap="$xxs" paddingHorizontal="$md" paddingVertical="$sm">
      <Row>
        <Icon name={icon} color={color} />
        <Text variant="label" color={`$${color}`} flex={1}>
          {heading}
        </Text>
        <ReportButton subject="question" text={formatQuestionReport(question)} />
      </Row>
      {isMissRecorded && isCorrect && (
        <Text variant="caption">Your first spelling counts, so this word will come back.</Text>
      )}
      {clue !== '' && (
        <Text>
          <LookUpWords text={clue} />
        </Text>
      )}
      {mainNotes.map((note, index) => (
        <TermRow key={index} {...note} />
      ))}
      {listUnlinkedWords(catalog, question, mainNotes).map((word) => (
        <TermRow key={word.id} term={getHeadword(word, accent)} wordId={word.id} status="tested" />
      ))}
      {otherNotes.length > 0 && (
        <Row>
          <TextButton
            label={isExpanded ? 'Hide the others' : 'The other options'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
      {isExpanded && otherNotes.map((note, index) => <TermRow key={index} {...note} />)}
    </Card>
  );
}
