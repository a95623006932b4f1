import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProviderChips } from '@/components/assistant/provider-chips';
import { QuestionInput } from '@/components/assistant/question-input';
import { Chip } from '@/components/ui/chip';
import { ChipScroller } from '@/components/ui/chip-group';
import { Footer } from '@/components/ui/footer';
import { Column, Row } from '@/components/ui/layout';
import { LIMITED_FONT_SCALE, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { useAiCall } from '@/hooks/assistant/use-ai-call';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSettingOverride } from '@/hooks/use-setting';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';
import { QUESTION_DRAFT_PREFIX } from '@/stores/draft-store';

export function AskBar({ word }: { word: Word }): ReactElement {
  const headword = useHeadword(word);
  const runAiCall = useAiCall();
  const isOnline = useIsOnline();
  const [provider, setProvider] = useSettingOverride('defaultProvider');
  const draftKey = QUESTION_DRAFT_PREFIX + word.id;
  const [draft, setDraft] = useDraft(draftKey);

  const presets = [
    { label: 'Use in a sentence', prompt: `Use “${headword}” in a sentence.` },
    { label: 'Etymology', prompt: `What is the etymology of “${headword}”?` },
    { label: 'Mnemonic', prompt: `Give me a mnemonic for “${headword}”.` },
  ];

  function askQuestion(prompt: string): void {
    runAiCall(({ conversation, learner }) => {
      if (prompt === draft) {
        setDraft('');
        // If a guest has just signed in, the draft may already have moved to the account.
        learner.drafts.setDraft(draftKey, '');
      }
      conversation.startConversation({ provider, wordId: word.id });
      router.push('/ask');
      return conversation.askQuestion(prompt);
    });
  }

  return (
    <Footer>
      {isOnline && (
        <ChipScroller>
          <Row>
            <ProviderChips
              value={provider}
              maxFontScale={LIMITED_FONT_SCALE}
              onChange={setProvider}
            />
            {draft === '' && (
              <>
                <Column
                  backgroundColor="$disabledText"
                  height={SPACING.xxl}
                  marginHorizontal={-OUTLINE_WIDTH}
                  width={OUTLINE_WIDTH}
                />
                {presets.map(({ label, prompt }) => (
                  <Chip
                    key={label}
                    label={label}
                    maxFontScale={LIMITED_FONT_SCALE}
                    onPress={() => askQuestion(prompt)}
                  />
                ))}
              </>
            )}
          </Row>
        </ChipScroller>
      )}
      <QuestionInput
        text={draft}
        placeholder="Ask AI about it"
        onChangeText={setDraft}
        onSend={() => askQuestion(draft)}
      />
    </Footer>
  );
}
