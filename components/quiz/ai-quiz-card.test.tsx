import { screen } from '@testing-library/react-native';

import { createAiDevice } from '@/e2e/support/ai-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute } from '@/e2e/support/server-faults';
import {
  accessStoredData,
  createGuestDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { quizRequestSchema } from '@/shared/assistant/ai-protocol';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { ExamCode } from '@/shared/catalog/exams';

function selectExam(device: TestDevice, selectedExam: ExamCode): Promise<void> {
  return accessStoredData(device, ({ settings }) => settings.changeSettings({ selectedExam }));
}

describe('Generate, for an IELTS guest who signs in to an SAT account', () => {
  let device: TestDevice;

  beforeEach(async () => {
    const accountDevice = await createAiDevice();
    await selectExam(accountDevice, 'SAT');
    await syncDevice(accountDevice);
    device = await createGuestDevice({ server: accountDevice.server });
    await selectExam(device, 'IELTS');
  });

  it('requests SAT words in SAT style', async () => {
    const quizRoute = jest.fn(device.server);
    interceptRoute(device, '/ai/quiz', quizRoute);
    await renderApp(device, '/quiz');

    await pressControl('Generate');
    await pressControl('Continue with Google');

    const request = quizRequestSchema.parse(JSON.parse(String(quizRoute.mock.lastCall?.[0].data)));
    const satWordIds = bundledCatalog.listWords('SAT').map((word) => word.id);
    expect(request.exam).toBe('SAT');
    expect(satWordIds).toEqual(expect.arrayContaining(request.wordIds));
  });

  it('stays on Quiz setup if the source has too few SAT words', async () => {
    const favorites = bundledCatalog
      .listWords('IELTS')
      .filter(({ exams }) => !exams.includes('SAT'));
    await seedProgress(device, favorites.slice(0, 10), { favorite: true });
    await renderApp(device, '/quiz');
    await pressControl('Favorites');

    await pressControl('Generate');
    await pressControl('Continue with Google');

    expect(screen.getByLabelText('Generate')).toBeDisabled();
  });
});
