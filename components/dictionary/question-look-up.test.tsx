import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@/e2e/support/interactions';
import { renderPracticeQuestion } from '@/e2e/support/render-question';
import { GAP_QUESTION, MARKED_WORD_QUESTION } from '@/e2e/support/sample-questions';

const mockOpenLookUp = jest.fn();
jest.mock('@/hooks/dictionary/use-open-look-up', () => ({ useOpenLookUp: () => mockOpenLookUp }));

beforeEach(() => mockOpenLookUp.mockClear());

it('looks up no word before the question is answered', async () => {
  await renderPracticeQuestion(GAP_QUESTION);

  fireEvent.press(screen.getByText('Money', { includeHiddenElements: true }));

  expect(mockOpenLookUp).not.toHaveBeenCalled();
});

it.each([
  ['resolved', 'She resolved to try again.', MARKED_WORD_QUESTION],
  ['of', 'Money is a medium of exchange.', GAP_QUESTION],
])(
  'looks up "%s" in an answered question, with the sentence %j',
  async (term, sentence, question) => {
    await renderPracticeQuestion(question, { allowsUnknown: true });
    await pressControl("I don't know");

    fireEvent.press(screen.getByText(term, { includeHiddenElements: true }));

    expect(mockOpenLookUp).toHaveBeenCalledWith(term, sentence);
  },
);

it('looks up an option that is not a catalog word', async () => {
  await renderPracticeQuestion(MARKED_WORD_QUESTION);
  await pressControl('decided firmly');

  await pressControl(/^Look up decided firmly/);

  expect(mockOpenLookUp).toHaveBeenCalledWith('decided firmly');
});
