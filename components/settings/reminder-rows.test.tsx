import { screen } from '@testing-library/react-native';

import { changeAppState, pickDateTime, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { completeStudySession } from '@/e2e/support/study-interactions';
import { accessStoredData, createGuestDevice, type TestDevice } from '@/e2e/support/test-device';

let device: TestDevice;
let requestPermission: jest.SpyInstance;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  device = await createGuestDevice();
  requestPermission = jest.spyOn(device.reminders, 'requestPermission');
  await accessStoredData(device, ({ settings }) => settings.changeSettings({ dailyMinutes: 1 }));
  await renderApp(device, '/settings');
});

/** Moves the app to the background, and returns the next two reminders. */
async function listNextReminders(): Promise<Date[]> {
  await changeAppState('background');
  return device.reminders.scheduledTimes.slice(0, 2).map((time) => new Date(time));
}

it('requests permission only when it is switched on', async () => {
  expect(requestPermission).not.toHaveBeenCalled();

  await pressControl(/^Daily reminder/);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('stays off and says what to do if permission is denied', async () => {
  requestPermission.mockResolvedValue(false);

  await pressControl(/^Daily reminder/);

  expect(screen.getByLabelText(/^Daily reminder/)).not.toBeChecked();
  expect(screen.getByText(/^Allow notifications/)).toBeOnTheScreen();
});

it('schedules one reminder a day at the chosen time', async () => {
  await pressControl(/^Daily reminder/);
  await pressControl(/^Reminder time/);

  await pickDateTime(device, new Date(2027, 0, 7, 20, 30));

  expect(await listNextReminders()).toEqual([
    new Date(2027, 0, 7, 20, 30),
    new Date(2027, 0, 8, 20, 30),
  ]);
});

it("skips today once the day's plan is done", async () => {
  await pressControl(/^Daily reminder/);
  await renderApp(device, '/study');

  await completeStudySession();

  expect(await listNextReminders()).toEqual([new Date(2027, 0, 8, 19), new Date(2027, 0, 9, 19)]);
});

it('removes the reminders when it is switched off', async () => {
  await pressControl(/^Daily reminder/);
  expect(await listNextReminders()).toHaveLength(2);

  await pressControl(/^Daily reminder/);

  expect(await listNextReminders()).toEqual([]);
});
