import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';

interface AddTermButtonProps {
  term: string;
  sentence?: string;
  onNavigate?: () => void;
}

/** Opens the word form for a term without an entry. */
export function AddTermButton({ term, sentence, onNavigate }: AddTermButtonProps): ReactElement {
  function openForm(): void {
    onNavigate?.();
    router.push({ pathname: '/my-words/new', params: { term, sentence } });
  }

  return <Button label="Add with my own meaning" icon="add" tone="neutral" onPress={openForm} />;
}
