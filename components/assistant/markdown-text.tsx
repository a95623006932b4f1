import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement, ReactNode } from 'react';

import { LookUpWords } from '@/components/dictionary/look-up-words';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getBlockText, parseMarkdown, type TextBlock } from '@/shared/text/markdown';

const MAX_INDENT_LEVEL = 3;

/** No italic font is bundled, so emphasis is a heavier weight. */
function renderSpans(block: TextBlock, canLookUp: boolean): ReactNode[] {
  const blockText = getBlockText(block);
  return block.spans.map(({ text, isBold, isItalic }, index) => {
    const start = sumBy(block.spans.slice(0, index), (span) => span.text.length);
    const content = canLookUp ? (
      <LookUpWords key={index} text={blockText} start={start} end={start + text.length} />
    ) : (
      text
    );
    if (block.isHeading || (!isBold && !isItalic)) return content;
    return (
      <Text
        key={index}
        fontFamily={isBold ? '$heavy' : '$bold'}
        color={isBold ? '$text' : '$mutedText'}
      >
        {content}
      </Text>
    );
  });
}

interface MarkdownTextProps {
  markdown: string;
  canLookUp?: boolean;
}

export function MarkdownText({ markdown, canLookUp = false }: MarkdownTextProps): ReactElement {
  return (
    <Column gap="$sm">
      {parseMarkdown(markdown).map((block, index) => (
        <Row
          key={index}
          alignItems="flex-start"
          marginLeft={Math.min(block.indentLevel, MAX_INDENT_LEVEL) * SPACING.lg}
        >
          {block.marker ? <Text>{block.marker}</Text> : null}
          {block.isHeading ? (
            <Text variant="heading" role="heading" flex={1}>
              {renderSpans(block, canLookUp)}
            </Text>
          ) : (
            <Text flex={1}>{renderSpans(block, canLookUp)}</Text>
          )}
        </Row>
      ))}
    </Column>
  );
}
