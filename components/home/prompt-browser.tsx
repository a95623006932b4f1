import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useOpenConversation } from '@/hooks/assistant/use-open-conversation';
import { useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { PROMPT_CATEGORIES, type PromptCategory } from '@/shared/catalog/prompt-schema';

const CATEGORY_LABELS: Record<PromptCategory, string> = {
  blogs: 'Blogs',
  strategies: 'Exam strategies',
  tips: 'Useful tips',
  time: 'Time management',
  plan: 'Study plan',
  important: 'Important words',
};

export function PromptBrowser(): ReactElement {
  const { catalog } = useServices();
  const openConversation = useOpenConversation();
  const [exam] = useSetting('selectedExam');
  const [category, setCategory] = useState<PromptCategory>('blogs');
  const prompts = catalog.prompts.filter(
    (prompt) => prompt.category === category && (exam === null || prompt.exam === exam),
  );

  return (
    <Section title={exam ? `Ask about the ${exam}` : 'Ask about the exams'}>
      <ChipGroup
        label="Prompt category"
        options={PROMPT_CATEGORIES}
        value={category}
        getOptionLabel={(option) => CATEGORY_LABELS[option]}
        isScrollable
        onChange={setCategory}
      />
      {prompts.map((prompt) => (
        <ListRow
          key={prompt.id}
          title={exam ? prompt.title : `${prompt.exam}: ${prompt.title}`}
          subtitle={prompt.summary}
          onPress={() => openConversation({ suggestedPrompt: prompt.text })}
        />
      ))}
    </Section>
  );
}
