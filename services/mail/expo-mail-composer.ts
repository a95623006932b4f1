import { composeAsync } from 'expo-mail-composer';

import type { MailComposer } from './mail-composer';

export const expoMailComposer: MailComposer = {
  async composeMail(draft) {
    await composeAsync(draft);
  },
};
