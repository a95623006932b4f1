import { screen } from '@testing-library/react-native';
import type { AxiosProgressEvent } from 'axios';
import { setStringAsync } from 'expo-clipboard';

import { seedHistory } from '@/e2e/support/account-data';
import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { recordQuestions } from '@/e2e/support/ai-requests';
import { advanceTime, changeAppState, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import {
  interceptRoute,
  respondWith,
  respondWithError,
  withholdResponse,
} from '@/e2e/support/server-faults';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';

jest.mock('expo-clipboard');

const CONSENT_SWITCH_LABEL = /^Share with AI services/;

describe('a guest', () => {
  it('continues from sign-in to Ask AI with the tapped prompt prefilled', async () => {
    const prompt = bundledCatalog.prompts.find(
      ({ exam, category }) => exam === 'GRE' && category === 'blogs',
    );
    await renderGuestApp();

    await pressControl(`${prompt?.title}, ${prompt?.summary}`);
    await pressControl('Continue with Google');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(String(prompt?.text));
  });

  it('returns to the word if sign-in is declined', async () => {
    await renderGuestApp('/word/abate');

    await pressControl('Mnemonic');
    await pressControl('Continue as guest');

    expect(screen.getByLabelText('Pronounce abate')).toBeOnTheScreen();
  });

  it('keeps a question about a word after signing in and declining consent', async () => {
    await renderGuestApp('/word/abate');
    await askQuestion('Is it formal?');

    await pressControl('Continue with Google');
    await pressControl('Not now');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Is it formal?');
  });
});

describe('consent', () => {
  let questions: unknown[];

  beforeEach(async () => {
    const device = await createSignedInDevice();
    questions = recordQuestions(device);
    await renderApp(device, '/ask');
    await askQuestion('Hello');
  });

  it('sends nothing and keeps the question if it is declined', async () => {
    await pressControl('Not now');

    expect(questions).toEqual([]);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Hello');
  });

  it('is requested only once', async () => {
    await pressControl('Agree and continue');
    await askQuestion('Hello again');

    expect(questions).toHaveLength(2);
  });
});

it('disables Agree until the names of the services have loaded', async () => {
  const device = await createSignedInDevice();
  const restoreRoute = interceptRoute(device, '/usage', respondWithError('service_unavailable'));
  await renderApp(device, '/settings');
  await pressControl(CONSENT_SWITCH_LABEL);
  await screen.findByLabelText('Try again');
  expect(screen.getByLabelText('Agree and continue')).toBeDisabled();

  restoreRoute();
  await pressControl('Try again');

  expect(await screen.findByText(/\(Example AI\)/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Agree and continue')).toBeEnabled();
});

describe('after consent is withdrawn in Settings', () => {
  beforeEach(async () => {
    const device = await createAiDevice();
    await seedHistory(device, ['Hello']);
    await renderApp(device, '/settings');
    await pressControl(CONSENT_SWITCH_LABEL);
    await renderApp(device, '/history');
    await pressControl(/^Hello/);
  });

  it('a question asks for it again', async () => {
    await askQuestion('Why?');

    expect(screen.getByText('Before you ask')).toBeOnTheScreen();
  });

  it('Recite asks for it again', async () => {
    await pressControl('Turn on Recite');

    expect(screen.getByText('Before you ask')).toBeOnTheScreen();
  });
});

describe('a question from Word Detail', () => {
  it('goes to the chosen assistant with the word, and its answer opens in Ask AI', async () => {
    const device = await createAiDevice();
    const questions = recordQuestions(device);
    await renderApp(device, '/word/abate');

    await pressControl('Sage');
    await pressControl('Etymology');

    expect(questions).toMatchObject([{ provider: 'B', wordId: 'abate' }]);
    expect(screen.getByText(/sample answer/)).toBeOnTheScreen();
  });

  it('is sent again once AI Plus is bought in the limit sheet', async () => {
    const device = await createAiDevice();
    const restoreRoute = interceptRoute(device, '/ai/ask', respondWithError('ai_limit_reached'));
    await renderApp(device, '/word/abate');
    await pressControl('Mnemonic');
    restoreRoute();

    await pressControl(/^Get AI Plus/);

    expect(await screen.findByText('199 of 200 left today')).toBeOnTheScreen();
  });
});

describe('a question in Ask AI', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createAiDevice();
    await renderApp(device, '/ask');
  });

  it('shows the text received so far, with no Markdown mark, link or image', async () => {
    const text = '**Terse**: see [this](https://a.example) ![bird](https://a.example/b.png)';
    const responseText = `data: ${JSON.stringify({ text })}\n\ndata: {"te`;
    interceptRoute(device, '/ai/ask', (request) => {
      request.onDownloadProgress?.({ event: { target: { responseText } } } as AxiosProgressEvent);
      return withholdResponse(request);
    });

    await askQuestion('Hello');

    expect(screen.getByText('Terse: see this bird')).toBeOnTheScreen();
  });

  it('keeps the text received before a failure', async () => {
    const responseText = 'data: {"text":"The start"}\n\n';
    interceptRoute(device, '/ai/ask', (request) => {
      request.onDownloadProgress?.({ event: { target: { responseText } } } as AxiosProgressEvent);
      return respondWith(200, responseText)(request);
    });

    await askQuestion('Hello');

    expect(screen.getByText('The start')).toBeOnTheScreen();
    expect(screen.getByText('This answer was cut off.')).toBeOnTheScreen();
  });

  it('can be retried if it fails after the learner has left', async () => {
    const restoreRoute = interceptRoute(device, '/ai/ask', withholdResponse);
    await askQuestion('Hello');
    await pressControl('Back');
    await advanceTime(30_000);
    restoreRoute();

    await pressControl('Ask AI');
    await pressControl('Retry');

    expect(screen.getByText(/sample answer/)).toBeOnTheScreen();
  });

  it('times out after 30 s', async () => {
    interceptRoute(device, '/ai/ask', withholdResponse);
    await askQuestion('Hello');

    await advanceTime(30_000);

    expect(screen.getByText('The assistant is not responding')).toBeOnTheScreen();
  });

  it.each([
    ['ai_limit_reached', "You've used today's 20 AI questions"],
    ['rate_limited', "That's a lot at once. Wait a minute and try again."],
  ] as const)('shows the message for a 429 with the code %s', async (code, expectedText) => {
    interceptRoute(device, '/ai/ask', respondWithError(code));

    await askQuestion('Hello');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that a truncated answer was cut off', async () => {
    const { server } = device;
    interceptRoute(device, '/ai/ask', async (request) => {
      const { data } = await server(request);
      return respondWith(
        200,
        String(data).replace('"isTruncated":false', '"isTruncated":true'),
      )(request);
    });

    await askQuestion('Hello');

    expect(screen.getByText(/answer was cut off/)).toBeOnTheScreen();
  });

  it('copies the answer as plain text', async () => {
    await askQuestion('Teach me abate');

    await pressControl('Copy answer');

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^abate \(verb\)/));
  });

  it('is included in the usage count until the app enters the foreground on the next day', async () => {
    await askQuestion('Hello');
    expect(await screen.findByText('19 of 20 left today')).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + MILLISECONDS_PER_DAY);
    await changeAppState('active');

    expect(await screen.findByText('20 of 20 left today')).toBeOnTheScreen();
  });
});
