import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useWordForm } from '@/hooks/my-words/use-word-form';
import { openAddWord } from '@/hooks/navigation';

interface AddTermButtonProps {
  term: string;
  onNavigate?: () => void;
}

/** Opens the word editor for a term without an entry. A draft that has a meaning or a sentence is kept. */
export function AddTermButton({ term, onNavigate }: AddTermButtonProps): ReactElement {
  const { values, setText } = useWordForm();

  function openEditor(): void {
    if (values.meaning === '' && values.sentence === '') setText('headword', term);
    onNavigate?.();
    openAddWord();
  }

  return <Button label="Add with my own meaning" icon="add" tone="neutral" onPress={openEditor} />;
}
