import { Platform } from 'react-native';

import { useRuntime } from '@/hooks/use-runtime';

/** Returns a function that opens the mail composer with the app version filled in. */
export function useFeedbackMail(): () => void {
  const { services, overlay } = useRuntime();
  const { appVersion, supportEmail } = services.config;

  return () => {
    services.mail
      .composeMail({
        recipients: [supportEmail],
        subject: `Wordlark ${appVersion} feedback`,
        body: `\n\nWordlark ${appVersion} on ${Platform.OS} ${Platform.Version}`,
      })
      .catch(() => overlay.showToast(`No mail app is set up. Write to ${supportEmail}.`));
  };
}
