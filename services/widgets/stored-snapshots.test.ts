import { millisecondsInHour } from 'date-fns/constants';

import { advanceDays, changeWord } from '@/e2e/support/study-data';
import { createGuestDevice, type TestDevice } from '@/e2e/support/test-device';
import { readWidgetWord, updateWidgets } from '@/e2e/support/widget-data';
import type { WidgetName } from '@/shared/widgets/widget-snapshot';

import { loadSnapshot } from './stored-snapshots';

const HOURS_PER_WEEK = 168;

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T00:30') });
  device = await createGuestDevice();
  await updateWidgets(device);
});

/** Returns the IDs that a widget shows over a week in which the app runs no code. */
async function listWordIdsForWeek(widgetName: WidgetName): Promise<string[]> {
  const wordIds = new Set<string>();
  for (let hour = 0; hour < HOURS_PER_WEEK; hour += 1) {
    wordIds.add((await readWidgetWord(device, widgetName)).id);
    jest.setSystemTime(Date.now() + millisecondsInHour);
  }
  return [...wordIds];
}

describe('the Word of the Day widget', () => {
  test('changes every day for a week without an update', async () => {
    expect(await listWordIdsForWeek('WordOfTheDay')).toHaveLength(7);
  });
});

describe('the Study widget', () => {
  test('shows another word every hour for a week once its word is mastered', async () => {
    const masteredWord = await readWidgetWord(device, 'Study');
    await changeWord(device, masteredWord.id, { mastered: true });

    await updateWidgets(device);

    const wordIds = await listWordIdsForWeek('Study');
    expect(wordIds).not.toContain(masteredWord.id);
    expect(wordIds).toHaveLength(HOURS_PER_WEEK);
  });

  test('keeps its word when the next one is mastered', async () => {
    const [visibleWord, nextWord] = (await loadSnapshot(device, 'Study')).words;
    await changeWord(device, nextWord?.id ?? '', { mastered: true });

    expect(await updateWidgets(device)).toEqual(['Study']);

    expect(await readWidgetWord(device, 'Study')).toEqual(visibleWord);
  });
});

describe('an update', () => {
  test('reloads nothing on the next day, after a mark that affects no widget', async () => {
    advanceDays(1);
    await changeWord(device, (await readWidgetWord(device, 'Study')).id, { favorite: true });

    expect(await updateWidgets(device)).toEqual([]);
  });

  test('replaces a stored snapshot that is not valid', async () => {
    jest.spyOn(device.widgets, 'readSnapshotJson').mockResolvedValue('{"words":');

    expect(await updateWidgets(device)).toEqual(['WordOfTheDay', 'Study']);
  });
});
