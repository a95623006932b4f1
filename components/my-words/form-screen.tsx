import type { ReactElement, ReactNode } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

interface FormScreenProps {
  title: string;
  onSave: () => void;
  children: ReactNode;
}

/** Scrolling fields, with a Save button that stays above the keyboard. */
export function FormScreen({ title, onSave, children }: FormScreenProps): ReactElement {
  return (
    <Screen>
      <Header title={title} left={<BackButton />} />
      <ScrollContent>{children}</ScrollContent>
      <Footer>
        <Button label="Save" onPress={onSave} />
      </Footer>
    </Screen>
  );
}
