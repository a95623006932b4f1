import { screen } from '@testing-library/react-native';

import { enterText, pressControl, setOnline } from '@/e2e/support/interactions';
import { renderGuestApp } from '@/e2e/support/render-app';
import type { TestDevice } from '@/e2e/support/test-device';

describe('Send feedback with no mail app', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderGuestApp('/settings');
    device.mail.hasMailApp = false;
    await pressControl('Send feedback');
    await enterText('Your message', 'More birds, please');
  });

  it('posts the message with the app version', async () => {
    const server = jest.spyOn(device, 'server');

    await pressControl('Send');

    expect(server.mock.lastCall).toMatchObject([
      { url: '/feedback', data: '{"message":"More birds, please","appVersion":"1.2.3"}' },
    ]);
    expect(screen.getByText(/message has been sent/)).toBeOnTheScreen();
  });

  it('keeps the message after a failure and after leaving the screen', async () => {
    await setOnline(device, false);
    await pressControl('Send');
    expect(screen.getByText(/^Couldn't send/)).toBeOnTheScreen();

    await pressControl('Back');
    await pressControl('Send feedback');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('More birds, please');
  });
});
