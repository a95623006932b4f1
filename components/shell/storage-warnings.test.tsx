import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from '@/e2e/support/interactions';
import { renderGuestApp } from '@/e2e/support/render-app';
import type { TestDevice } from '@/e2e/support/test-device';
import { WRITE_RETRY_DELAY_MS } from '@/services/storage/device-database';

const WARNING = /changes aren't saved yet/;

describe('a dismissed write failure warning', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderGuestApp('/word/abate');
    device.sqlite.remainingCommitCount = 0;
    await pressControl('Favorite');
    await pressControl('OK');
  });

  it('stays hidden while the disk remains full', async () => {
    await pressControl('Bookmark');
    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('returns when the disk fills up a second time', async () => {
    device.sqlite.remainingCommitCount = Infinity;
    await advanceTime(WRITE_RETRY_DELAY_MS);
    device.sqlite.remainingCommitCount = 0;

    await pressControl('Bookmark');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });
});
