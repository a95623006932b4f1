import { screen } from '@testing-library/react-native';

import { getCardHeadword } from '@/e2e/support/deck-interactions';
import { enterSearchText, openTab, pressControl } from '@/e2e/support/interactions';
import { renderGuestApp } from '@/e2e/support/render-app';

describe('acceptance check 10: a completed ad unlocks one bonus word', () => {
  it('makes that word the only bonus word in Flashcards', async () => {
    await renderGuestApp('/words');
    await enterSearchText('petrichor');

    await pressControl('petrichor, Bonus word, locked');
    await pressControl('Watch ad to unlock');

    await pressControl('Back');
    await openTab('Flashcards');
    for (const label of ['Deck options', 'Bonus', 'Done']) await pressControl(label);
    expect(getCardHeadword()).toBe('petrichor');
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });
});
