import { enterText, pressControl } from './interactions';
import { accessStoredData, createSignedInDevice, type TestDevice } from './test-device';

/** Creates a signed-in device whose learner has agreed to the AI services. */
export async function createAiDevice(overrides: Partial<TestDevice> = {}): Promise<TestDevice> {
  const device = await createSignedInDevice(overrides);
  await accessStoredData(device, ({ settings }) => settings.changeSettings({ hasAiConsent: true }));
  return device;
}

export async function askQuestion(prompt: string): Promise<void> {
  await enterText('Your question', prompt);
  await pressControl('Send');
}
