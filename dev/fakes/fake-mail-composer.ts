import type { MailComposer, MailDraft } from '@/services/mail/mail-composer';

export interface FakeMailComposer extends MailComposer {
  hasMailApp: boolean;
  drafts: MailDraft[];
}

export function createFakeMailComposer(): FakeMailComposer {
  const mail: FakeMailComposer = {
    hasMailApp: true,
    drafts: [],
    async composeMail(draft) {
      if (!mail.hasMailApp) throw new Error('Mail services are not available');
      mail.drafts.push(draft);
    },
  };
  return mail;
}
