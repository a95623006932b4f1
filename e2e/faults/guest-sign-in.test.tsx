import { screen } from '@testing-library/react-native';

import { signInFromSettings, waitForSync } from '@/e2e/support/account-interactions';
import { getCardHeadword, swipeCard } from '@/e2e/support/deck-interactions';
import { openTab, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createTestDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getPlanSettings, type PlanSettings } from '@/shared/plan/plan-settings';

const PLAN_QUESTION = 'Which plan do you want to follow?';

async function choosePlanAndSignIn(device: TestDevice, optionLabels: RegExp[]): Promise<void> {
  await renderApp(device);
  await pressControl('Continue as guest');
  for (const label of optionLabels) await pressControl(label);
  await pressControl('Start learning');
  await signInFromSettings();
  await openTab('Home');
}

async function readSyncedPlan(device: TestDevice): Promise<PlanSettings> {
  await waitForSync();
  await syncDevice(device);
  return accessStoredData(device, ({ settings }) => getPlanSettings(settings.getState()));
}

describe('a guest who chose TOEFL signs in to an account that accepted GRE and 15 minutes', () => {
  let phone: TestDevice;

  beforeEach(async () => {
    phone = createTestDevice();
    await choosePlanAndSignIn(phone, []);
    await choosePlanAndSignIn(createTestDevice({ server: phone.server }), [/^TOEFL/, /^5 min/]);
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
  await renderGuestApp('/flashcards');
  await pressControl('Deck options');
  await pressControl(/^Shuffle/);
  await pressControl('Done');
  for (let index = 0; index < 4; index += 1) await swipeCard('left');
  const expectedHeadword = getCardHeadword();

  await signInFromSettings();
  await openTab('Flashcards');

  expect(screen.getByText(/^5 \/ /)).toBeOnTheScreen();
  expect(getCardHeadword()).toBe(expectedHeadword);
});
