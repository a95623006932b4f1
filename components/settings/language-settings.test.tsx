import { screen } from '@testing-library/react-native';

import { waitForSync } from '@/e2e/support/account-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  createGuestDevice,
  createSignedInDevice,
  type TestDevice,
} from '@/e2e/support/test-device';

describe('choosing IELTS on Home', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createGuestDevice();
    await renderApp(device);
    await pressControl('IELTS');
  });

  it('makes headwords and phonetic text British if the suggestion is accepted', async () => {
    await pressControl('Use UK English');

    await renderApp(device, '/word/labor');

    expect(screen.getByRole('heading', { name: 'labour' })).toBeOnTheScreen();
    expect(screen.getByText('/ˈleɪbə/ · noun')).toBeOnTheScreen();
  });

  it('does not repeat a declined suggestion', async () => {
    await pressControl('Keep US English');

    await renderApp(device);

    expect(screen.queryByLabelText('Use UK English')).toBeNull();
  });
});

describe('translations', () => {
  it('are offered in the plan once TOEFL is chosen', async () => {
    await renderApp(await createGuestDevice(), '/plan');
    expect(screen.queryByText('Translations')).toBeNull();

    await pressControl('TOEFL');

    expect(screen.getByLabelText('Off')).toBeChecked();
  });

  it('show in the language that was chosen on another device', async () => {
    const device = await createSignedInDevice();
    await renderApp(device, '/settings');
    await pressControl('Hindi');
    await waitForSync();

    await renderApp(await createSignedInDevice({ server: device.server }), '/word/labor');

    expect(screen.getByText(/\p{Script=Devanagari}/u)).toHaveProp('accessibilityLanguage', 'hi');
  });
});
