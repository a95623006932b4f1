import { screen } from '@testing-library/react-native';

import { getCardHeadword, swipeCard } from '@/e2e/support/deck-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { renderGuestApp } from '@/e2e/support/render-app';
import { getGreWord } from '@/e2e/support/test-words';

it("leads from Home's goal to the current level's words", async () => {
  await renderGuestApp();

  await pressControl(/^Level 1 now, level \d+ in 8 weeks/);
  await pressControl(/^Level 1 · You are here/);

  expect(screen.getAllByLabelText(/, new$/)).toHaveLength(30);
});

describe('a level', () => {
  const { headword } = getGreWord(30);

  beforeEach(() => renderGuestApp('/group/level/GRE-2'));

  it('opens its words as flashcards', async () => {
    await pressControl('Flashcards');

    expect(getCardHeadword()).toBe(headword);
  });

  it('shows the new stage of a word that was missed on its flashcard', async () => {
    await pressControl('Flashcards');
    await swipeCard('left');

    await pressControl('Back');

    expect(screen.getByLabelText(`${headword}, learning`)).toBeOnTheScreen();
  });

  it('sets up a quiz', async () => {
    await pressControl('Test this level');

    expect(screen.getByRole('button', { name: /^Generate/ })).toBeOnTheScreen();
    expect(screen.getByText(/Level 2/)).toBeOnTheScreen();
  });
});
