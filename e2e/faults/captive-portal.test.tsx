import { screen } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { createSecondDevice, listStoredMarks, listStoredPrompts } from '@/e2e/support/account-data';
import { toggleMark, waitForSync } from '@/e2e/support/account-interactions';
import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { changeAppState, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute } from '@/e2e/support/server-faults';
import type { TestDevice } from '@/e2e/support/test-device';

const PORTAL_PAGE = '<!doctype html><html><body>Accept the terms to use this Wi-Fi</body></html>';

const respondWithPortalPage: AxiosAdapter = async (config) => ({
  config,
  status: 200,
  statusText: 'OK',
  headers: { 'content-type': 'text/html' },
  data:
    config.responseType === 'arraybuffer'
      ? new Uint8Array(Buffer.from(PORTAL_PAGE)).buffer
      : PORTAL_PAGE,
});

describe('a captive portal that answers 200 with HTML', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createAiDevice();
  });

  it.each([
    ['pull', 'get'],
    ['push', 'put'],
  ])('leaves a mark queued when it answers the %s', async (_name, method) => {
    const { server } = device;
    const removePortal = interceptRoute(device, '/sync', (request) =>
      request.method === method ? respondWithPortalPage(request) : server(request),
    );
    await toggleMark(device, 'abate', 'Favorite');
    removePortal();
    expect(await listStoredMarks(await createSecondDevice(device))).toEqual([]);

    await changeAppState('active');

    expect(await listStoredMarks(await createSecondDevice(device))).toEqual(['abate.favorite']);
  });

  it('leaves Clear history queued', async () => {
    await renderApp(device, '/ask');
    await askQuestion('laconic');
    await renderApp(device, '/history');
    const removePortal = interceptRoute(device, '/history', respondWithPortalPage);
    await pressControl('Clear history');
    await pressControl('Clear for good');
    await waitForSync();
    removePortal();
    expect(await listStoredPrompts(await createSecondDevice(device))).toEqual(['laconic']);

    await changeAppState('active');

    expect(await listStoredPrompts(await createSecondDevice(device))).toEqual([]);
  });

  it('makes Ask AI show a connection error and keep the question for a retry', async () => {
    await renderApp(device, '/ask');
    const removePortal = interceptRoute(device, '/ai/ask', respondWithPortalPage);
    await askQuestion('laconic');
    expect(screen.getByText(/Can't reach Wordlark/)).toBeOnTheScreen();
    removePortal();

    await pressControl('Retry');

    expect(await listStoredPrompts(device)).toEqual(['laconic']);
  });

  it("makes Recite use the device's voice and cache nothing", async () => {
    await renderApp(device, '/ask');
    await askQuestion('laconic');
    interceptRoute(device, '/ai/speak', respondWithPortalPage);

    await pressControl('Recite');

    expect(device.speech.utterances).toHaveLength(1);
    expect(device.audioCache.urisByKey.size).toBe(0);
  });
});
