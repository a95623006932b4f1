export interface MailDraft {
  recipients: string[];
  subject: string;
  body: string;
}

export interface MailComposer {
  /** Opens the mail app with `draft`. Rejects if the device has no mail app or account. */
  composeMail: (draft: MailDraft) => Promise<void>;
}
