import { screen } from '@testing-library/react-native';

import { answerQuestions } from '@/e2e/support/ai-interactions';
import { openTab, pressControl, setOnline } from '@/e2e/support/interactions';
import { renderGuestApp } from '@/e2e/support/render-app';
import type { TestDevice } from '@/e2e/support/test-device';

describe('practice for a guest with no network', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderGuestApp();
    await setOnline(device, false);
  });

  it('runs from Home to the results', async () => {
    await pressControl(/^Practice/);

    await answerQuestions(device, 7, 3);

    expect(screen.getByText('70%')).toBeOnTheScreen();
  });

  it('starts from the Quiz tab, and makes each missed word due', async () => {
    await openTab('Quiz');
    await pressControl('Start practice');

    await answerQuestions(device, 1, 2);

    await pressControl('Finish later');
    await openTab('Home');
    expect(screen.getByText(/, 2 to review$/)).toBeOnTheScreen();
  });
});
