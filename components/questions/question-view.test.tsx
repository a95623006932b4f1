import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, TextInput } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import { enterText, pressControl } from '@/e2e/support/interactions';
import { renderPracticeQuestion, renderQuestion } from '@/e2e/support/render-question';
import {
  AI_QUESTION,
  createTypedQuestion,
  GAP_QUESTION,
  MARKED_WORD_QUESTION,
  TWO_BLANK_QUESTION,
  TWO_CHOICE_QUESTION,
} from '@/e2e/support/sample-questions';

async function submitWord(text: string): Promise<void> {
  await enterText('Your answer', text);
  await pressControl('Check');
}

describe('choices', () => {
  it('submits a single choice once, by its tap', async () => {
    const { onAnswer } = await renderPracticeQuestion(AI_QUESTION);

    await pressControl('laconic');
    await pressControl('venal');

    expect(onAnswer.mock.calls).toEqual([[[['laconic']]]]);
  });

  it('shows the markup characters of an AI question as text', async () => {
    await renderPracticeQuestion(AI_QUESTION);

    expect(screen.getByTestId('question-stem')).toHaveTextContent(AI_QUESTION.text);
  });

  it('submits two choices by Check, only when both are made', async () => {
    const { onAnswer } = await renderPracticeQuestion(TWO_CHOICE_QUESTION);

    for (const label of ['penury', 'Check', 'privation', 'Check']) await pressControl(label);

    expect(onAnswer.mock.calls).toEqual([[[['penury', 'privation']]]]);
  });

  it('fills a numbered blank with its choice', async () => {
    await renderPracticeQuestion(TWO_BLANK_QUESTION);

    await pressControl('shun');

    expect(screen.getByTestId('question-stem')).toHaveTextContent(
      'Fans (i) shun her, but critics (ii) _____ her.',
    );
  });

  it('submits an empty answer with allowsUnknown', async () => {
    const { onAnswer } = await renderPracticeQuestion(AI_QUESTION, { allowsUnknown: true });

    await pressControl("I don't know");

    expect(onAnswer).toHaveBeenCalledWith([[]]);
  });

  it(`shows a neutral heading after "I don't know"`, async () => {
    await renderPracticeQuestion(AI_QUESTION, { allowsUnknown: true });

    await pressControl("I don't know");

    expect(screen.getByText("Here's the answer")).toHaveStyle({ color: THEME_COLORS.light.text });
  });
});

describe('feedback', () => {
  const onContinue = jest.fn();

  beforeEach(async () => {
    await renderPracticeQuestion(MARKED_WORD_QUESTION, { onContinue });
    await pressControl('found a solution');
  });

  it('labels the correct and the chosen option', () => {
    expect(screen.getByLabelText('decided firmly, correct answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('found a solution, your answer, incorrect')).toBeOnTheScreen();
  });

  it('announces the clue, the answer and why the choice fails', () => {
    expect(jest.mocked(AccessibilityInfo).announceForAccessibility.mock.lastCall).toEqual([
      'Not quite. "To try again" is an intention. decided firmly: Made up her mind. found a solution: Nothing is solved.',
    ]);
  });

  it('scrolls into view', () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

    fireEvent(screen.getByText('Not quite'), 'layout', {
      nativeEvent: { layout: { y: 700, height: 300 } },
    });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 700 });
  });

  it('opens the word of an unchosen option', async () => {
    await pressControl('The other options');
    await pressControl('Open lamented: Grieved.');

    expect(screen.getByText('/word/lament')).toBeOnTheScreen();
  });

  it('opens the marked word', async () => {
    await pressControl('Open resolve');

    expect(screen.getByText('/word/resolve')).toBeOnTheScreen();
  });

  it('offers a report', () => {
    expect(screen.getByLabelText('Report question')).toBeOnTheScreen();
  });

  it('calls onContinue', async () => {
    await pressControl('Next');

    expect(onContinue).toHaveBeenCalledTimes(1);
  });
});

describe('typing', () => {
  const question = createTypedQuestion('typing', 'obdurate');

  it('disables keyboard assistance', async () => {
    await renderPracticeQuestion(question);

    expect(screen.getByLabelText('Your answer').props).toMatchObject({
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
      spellCheck: false,
    });
  });

  it('asks for another word after a synonym', async () => {
    const { onAnswer } = await renderPracticeQuestion(question);

    await submitWord('stubborn');

    expect(screen.getByRole('alert')).toHaveTextContent(/Try another word, starting with “o”/);
    expect(onAnswer).not.toHaveBeenCalled();
  });

  it('shows which letters of a near miss differ', async () => {
    await renderPracticeQuestion(question);

    await submitWord('obdurite');

    expect(screen.getByLabelText('O, B, D, U, R, A instead of I, T, E')).toBeOnTheScreen();
  });
});

it.each([
  ['typing', 'obdurate'],
  ['dictation', 'obdurite'],
] as const)('grades a corrected near miss in %s as %j', async (format, expectedText) => {
  const { onAnswer } = await renderPracticeQuestion(createTypedQuestion(format, 'obdurate'));

  await submitWord('obdurite');
  await pressControl('Type it again');
  await submitWord('obdurate');

  expect(onAnswer.mock.calls).toEqual([[[[expectedText]]]]);
});

describe('dictation', () => {
  const question = createTypedQuestion('dictation', 'obdurate');

  it('speaks the word at once, on Replay, and at a lower rate on Slower', async () => {
    const { device } = await renderPracticeQuestion(question);

    await pressControl('Replay');
    await pressControl('Slower');

    expect(device.speech.utterances).toMatchObject(
      [0.9, 0.9, 0.5].map((rate) => ({ text: 'obdurate', rate })),
    );
  });

  it('calls onCannotListen without answering', async () => {
    const onCannotListen = jest.fn();
    const { onAnswer } = await renderPracticeQuestion(question, { onCannotListen });

    await pressControl("Can't listen now");

    expect(onCannotListen).toHaveBeenCalledTimes(1);
    expect(onAnswer).not.toHaveBeenCalled();
  });
});

describe('gaps', () => {
  it('submits a partly filled passage', async () => {
    const { onAnswer } = await renderPracticeQuestion(GAP_QUESTION);

    await enterText('Gap 2, 4 letters after “exch”', 'ange');
    await pressControl('Check');

    expect(onAnswer).toHaveBeenCalledWith([[], ['ange']]);
  });

  it('focuses the following gap on Next gap', async () => {
    await renderPracticeQuestion(GAP_QUESTION);
    const focus = jest.spyOn(TextInput.prototype, 'focus');

    fireEvent(screen.getByLabelText(/^Gap 1/), 'focus');
    await pressControl('Next gap');

    expect(focus.mock.contexts.at(-1)).toHaveProperty(
      'props.aria-label',
      'Gap 2, 4 letters after “exch”',
    );
  });
});

it('reports a change in timed mode, without feedback', async () => {
  const onChange = jest.fn();
  await renderQuestion({
    mode: 'timed',
    question: AI_QUESTION,
    answer: [['venal']],
    footer: null,
    onChange,
  });

  await pressControl('obdurate');

  expect(onChange).toHaveBeenCalledWith([['obdurate']]);
  expect(screen.queryByText(AI_QUESTION.explanation)).toBeNull();
});

it('shows feedback and disables the options in review mode', async () => {
  await renderQuestion({
    mode: 'review',
    question: AI_QUESTION,
    answer: [['venal']],
    footer: null,
  });

  expect(screen.getByText(AI_QUESTION.explanation)).toBeOnTheScreen();
  expect(screen.getByLabelText('tacit')).toBeDisabled();
});

it('shows Not answered for an empty answer of a timed set', async () => {
  await renderQuestion({
    mode: 'review',
    question: AI_QUESTION,
    answer: [],
    footer: null,
    isTimed: true,
  });

  expect(screen.getByText('Not answered')).toBeOnTheScreen();
});

it('links the tested word in its British spelling under UK English', async () => {
  const question = { ...MARKED_WORD_QUESTION, wordIds: ['candor'] };

  await renderQuestion({ mode: 'review', question, answer: [[]], footer: null }, 'en-GB');

  expect(screen.getByLabelText('Open candour')).toBeOnTheScreen();
});
