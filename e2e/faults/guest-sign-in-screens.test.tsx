import { screen } from '@testing-library/react-native';

import { signInFromSettings, waitForSync } from '@/e2e/support/account-interactions';
import { getCardHeadword } from '@/e2e/support/deck-interactions';
import { signInAndSync } from '@/e2e/support/device-sync';
import { openTab, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { runAfterLaunch } from '@/e2e/support/study-data';
import {
  accessStoredData,
  createGuestDevice,
  createTestDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getPlanSettings, hasChosenPlan, type PlanSettings } from '@/shared/plan/plan-settings';

const PLAN_QUESTION = 'Which plan do you want to follow?';

async function createGuestWithPlan(
  plan: Partial<PlanSettings>,
  overrides: Partial<TestDevice> = {},
): Promise<TestDevice> {
  const device = await createGuestDevice(overrides);
  await runAfterLaunch(device, ({ settings }) => settings.changeSettings(plan));
  return device;
}

async function readSyncedPlan(device: TestDevice): Promise<PlanSettings> {
  await waitForSync();
  await syncDevice(device);
  return accessStoredData(device, ({ settings }) => getPlanSettings(settings.getState()));
}

it('counts the default plan as chosen once onboarding has accepted it', async () => {
  const device = createTestDevice();
  await renderApp(device);

  await pressControl('Continue as guest');
  await pressControl('Start learning');

  expect(await runAfterLaunch(device, ({ settings }) => hasChosenPlan(settings.getState()))).toBe(
    true,
  );
});

describe('a guest who chose TOEFL signs in to an account that accepted GRE and 15 minutes', () => {
  let phone: TestDevice;

  beforeEach(async () => {
    phone = await createGuestWithPlan({ selectedExam: 'GRE', dailyMinutes: 15 });
    await signInAndSync(phone);
    const { server } = phone;
    await renderApp(
      await createGuestWithPlan({ selectedExam: 'TOEFL', dailyMinutes: 5 }, { server }),
    );
    await signInFromSettings();
    await openTab('Home');
  });

  it('is told that the plans differ, whichever screen is open', () => {
    expect(screen.getByText(/has a different study plan/)).toBeOnTheScreen();
  });

  it("is asked which plan to follow, and can keep the account's", async () => {
    expect(screen.getByText(PLAN_QUESTION)).toBeOnTheScreen();

    await pressControl(/^Your account's plan/);

    expect(screen.queryByText(PLAN_QUESTION)).toBeNull();
    expect(await readSyncedPlan(phone)).toMatchObject({ selectedExam: 'GRE', dailyMinutes: 15 });
  });

  it("can switch both devices to the guest's plan", async () => {
    await pressControl(/^The plan you made here/);

    expect(await readSyncedPlan(phone)).toMatchObject({ selectedExam: 'TOEFL', dailyMinutes: 5 });
  });
});

it('keeps a guest at card 5 of a shuffled deck after sign-in', async () => {
  const device = await createGuestDevice();
  await runAfterLaunch(device, ({ flashcards }) => {
    flashcards.startDeck({ exam: 'GRE', order: 'shuffled' });
    for (let index = 0; index < 4; index += 1) flashcards.swipeCard(false);
  });
  await renderApp(device, '/flashcards');
  const expectedHeadword = getCardHeadword();

  await signInFromSettings();
  await openTab('Flashcards');

  expect(screen.getByText(/^5 \/ /)).toBeOnTheScreen();
  expect(getCardHeadword()).toBe(expectedHeadword);
});
