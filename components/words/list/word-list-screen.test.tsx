import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { THEME_COLORS } from '@/constants/theme';
import { advanceTime, enterSearchText, enterText, pressControl } from '@/e2e/support/interactions';
import { listRenderedWordIds } from '@/e2e/support/list-queries';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { accessStoredData, createGuestDevice, seedProgress } from '@/e2e/support/test-device';
import { createTestCatalog, getTestWord } from '@/e2e/support/test-words';
import { playSelectionHaptic } from '@/services/haptics/haptics';

jest.mock('@/services/haptics/haptics');

describe('search', () => {
  beforeEach(async () => {
    const device = await createGuestDevice();
    await accessStoredData(device, ({ settings }) =>
      settings.changeSettings({ selectedExam: null }),
    );
    await renderApp(device, '/words');
  });

  it('shows the empty state if nothing matches', async () => {
    await enterSearchText('(');

    expect(screen.getByText('No words match these filters')).toBeOnTheScreen();
  });

  it('applies 200 ms after the last keystroke', async () => {
    await enterText('Search words', 'laconic');

    await advanceTime(199);
    expect(listRenderedWordIds()).not.toContain('laconic');
    await advanceTime(1);
    expect(listRenderedWordIds()).toEqual(['laconic']);
  });

  it('is emptied by Clear filters', async () => {
    await pressControl('Favorites');
    await enterSearchText('zzz');

    await pressControl('Clear filters');

    expect(screen.getByLabelText('Search words')).toHaveDisplayValue('');
    expect(listRenderedWordIds()).toContain('abase');
  });
});

describe('a search with a match only outside the exam', () => {
  it('lists the match and keeps the exam', async () => {
    const catalog = createTestCatalog([{ ...getTestWord('sediment'), exams: ['TOEFL'] }]);
    await renderApp(await createGuestDevice({ catalog }), '/words');

    await enterSearchText('sed');

    expect(screen.getByLabelText(/^sediment,/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Exam: GRE')).toBeOnTheScreen();
  });
});

describe('the exam menu', () => {
  it('changes the selected exam', async () => {
    await renderGuestApp('/words');

    await pressControl('Exam: GRE');
    await pressControl(/^IELTS/);

    expect(screen.getByLabelText('Exam: IELTS')).toBeOnTheScreen();
  });
});

describe('a list of marked words', () => {
  beforeEach(async () => {
    const words = ['abate', 'laconic', 'mitigate', 'petrichor'].map(getTestWord);
    const device = await createGuestDevice({ catalog: createTestCatalog(words) });
    await seedProgress(device, [getTestWord('abate')], { favorite: true });
    await seedProgress(device, [getTestWord('laconic')], { bookmarked: true });
    await seedProgress(device, [getTestWord('mitigate')], {
      mastered: true,
      seenAt: '2027-01-01T00:00:00.000Z',
    });
    await renderApp(device, '/words');
    jest.mocked(playSelectionHaptic).mockClear();
  });

  it.each([
    ['Mastered', ['mitigate']],
    ['Bonus', ['petrichor']],
  ])('shows the matching words under %s', async (filterLabel, expectedWordIds) => {
    await pressControl(filterLabel);

    expect(listRenderedWordIds()).toEqual(expectedWordIds);
  });

  it('shows a lock and no part of speech for a locked bonus word', () => {
    expect(screen.getByLabelText('petrichor, Bonus word, locked')).toBeOnTheScreen();
  });

  it('greys the letters that have no word', () => {
    expect(screen.getByText('B')).toHaveStyle({ color: THEME_COLORS.light.disabledText });
    expect(screen.getByText('L')).toHaveStyle({ color: THEME_COLORS.light.linkText });
  });

  it('plays a haptic for each available letter that a drag passes', async () => {
    fireEvent(screen.getByLabelText('Jump to letter'), 'layout', {
      nativeEvent: { layout: { height: 520 } },
    });
    await advanceTime(0);
    const positionsOfLettersJToN = [190, 210, 230, 250, 270].map((y) => ({ y }));

    act(() => fireGestureHandler(getByGestureTestId('alphabet-pan'), positionsOfLettersJToN));

    expect(playSelectionHaptic).toHaveBeenCalledTimes(2);
  });

  it('draws the selected letter on a scrollbar too short for every letter', () => {
    const scrollbar = screen.getByLabelText('Jump to letter');
    fireEvent(scrollbar, 'layout', { nativeEvent: { layout: { height: 260 } } });

    fireEvent(scrollbar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(screen.getByText('L')).toBeOnTheScreen();
  });

  it('moves to the next available letter on a screen reader increment', () => {
    fireEvent(screen.getByLabelText('Jump to letter'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Jump to letter')).toHaveAccessibilityValue({ text: 'L' });
  });
});
