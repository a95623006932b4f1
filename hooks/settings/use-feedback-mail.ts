import { router } from 'expo-router';
import { Platform } from 'react-native';

import { useServices } from '@/hooks/use-runtime';

/** Returns a function that opens the mail composer or, with no mail app, the feedback form. */
export function useFeedbackMail(): () => void {
  const services = useServices();
  const { appVersion, supportEmail } = services.config;

  return () => {
    services.mail
      .composeMail({
        recipients: [supportEmail],
        subject: `Wordlark ${appVersion} feedback`,
        body: `\n\nWordlark ${appVersion} on ${Platform.OS} ${Platform.Version}`,
      })
      .catch(() => router.push('/feedback'));
  };
}
