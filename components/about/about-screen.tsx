import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { MascotBadge } from '@/components/ui/mascot-badge';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { credits } from '@/data';
import { useServices } from '@/hooks/use-runtime';

import { CreditRow } from './credit-row';
import { LegalLinks } from './legal-links';

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices().config;
  return (
    <Screen>
      <Header title="About" left={<BackButton />} />
      <ScrollContent>
        <Column alignItems="center" gap="$xxs">
          <MascotBadge maxSize={110} />
          <Text variant="title">Wordlark</Text>
          <Text variant="caption">Version {appVersion}</Text>
        </Column>
        <LegalLinks />
        <Section title="The words">
          <Text>
            Definitions, examples, memory aids and translations are model-written: an AI model wrote
            them for learners, and they can contain mistakes. If you spot one, please send feedback.
          </Text>
          <Text>
            Exam tags and study orders are model-labelled estimates, not official lists. Wordlark is
            not affiliated with or endorsed by the owners of any exam.
          </Text>
        </Section>
        <Section title="Credits and licenses">
          {credits.map((credit) => (
            <CreditRow key={credit.name} {...credit} />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
