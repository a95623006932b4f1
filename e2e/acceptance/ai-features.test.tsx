import { screen } from '@testing-library/react-native';

import { createMemoryServer } from '@/dev/memory-server/memory-server';
import { dumpStorage } from '@/e2e/support/account-data';
import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { openTab, pressControl, setOnline } from '@/e2e/support/interactions';
import { answerQuestions } from '@/e2e/support/quiz-interactions';
import { setUpRealServer } from '@/e2e/support/real-server';
import { renderApp } from '@/e2e/support/render-app';
import { seedProgress } from '@/e2e/support/test-device';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';

const realServer = setUpRealServer();
const SERVERS = [
  ['the in-memory server', () => createMemoryServer()],
  ['the real server', () => realServer],
] as const;

describe('acceptance check 6: the default quiz count gives that many questions', () => {
  it.each(SERVERS)(
    'generates 15 questions and shows a percentage, on %s',
    async (_name, createServer) => {
      const device = await createAiDevice({ server: createServer() });
      await renderApp(device, '/quiz');
      await openTab('Settings');
      for (let count = 10; count < 15; count += 1)
        await pressControl('Increase questions per quiz');
      await openTab('Quiz');
      expect(screen.getByLabelText('Questions: 15')).toBeOnTheScreen();

      await pressControl('Generate');
      expect(screen.getByText('Question 1 of 15')).toBeOnTheScreen();

      await answerQuestions(device, 13, 2);
      expect(screen.getByText('13 / 15')).toBeOnTheScreen();
      expect(screen.getByText('87%')).toBeOnTheScreen();
    },
  );
});

describe('acceptance check 7: a source with fewer than four words blocks Generate', () => {
  it('disables Generate for two favorites, and says why', async () => {
    const device = await createAiDevice();
    await seedProgress(device, GRE_STUDY_ORDER.slice(0, 2), { favorite: true });
    await renderApp(device, '/quiz');

    await pressControl('Favorites');

    expect(screen.getByLabelText('Generate')).toBeDisabled();
    expect(screen.getByText('Add at least 4 words to this list')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: Ask AI is disabled offline', () => {
  it('disables the input and shows the offline message', async () => {
    const device = await createAiDevice();
    await renderApp(device);
    await setOnline(device, false);

    await pressControl('Ask AI');

    expect(screen.getByLabelText('Your question')).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('acceptance check 9: cleared history stays cleared', () => {
  it.each(SERVERS)(
    'is empty after a restart and on a second device, on %s',
    async (_name, createServer) => {
      const server = createServer();
      const [phone, tablet] = [await createAiDevice({ server }), await createAiDevice({ server })];
      await renderApp(phone, '/ask');
      for (const wordId of ['abate', 'candor', 'laconic']) await askQuestion(`Teach me ${wordId}`);
      await renderApp(tablet, '/history');
      expect(screen.getAllByText(/^Teach me/)).toHaveLength(3);

      await renderApp(phone, '/history');
      await pressControl('Clear history');
      await pressControl('Clear for good');

      for (const device of [phone, tablet]) {
        await renderApp(device, '/history');
        expect(screen.getByText('No questions yet')).toBeOnTheScreen();
        expect(await dumpStorage(device)).not.toContain('Teach me');
      }
    },
  );
});
