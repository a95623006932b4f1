import type { ReactElement } from 'react';

import { SPACING } from '@/constants/theme';
import { getBlockText, parseMarkdown, type TextSpan } from '@/shared/text/markdown';

import { Column, Row } from './layout';
import { Text } from './text';

const MAX_INDENT_LEVEL = 3;

/** No italic font is bundled, so emphasis is a heavier weight. */
function renderSpan({ text, isBold, isItalic }: TextSpan, index: number): ReactElement | string {
  if (!isBold && !isItalic) return text;
  return (
    <Text
      key={index}
      fontFamily={isBold ? '$heavy' : '$bold'}
      color={isBold ? '$text' : '$mutedText'}
    >
      {text}
    </Text>
  );
}

export function MarkdownText({ markdown }: { markdown: string }): ReactElement {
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
              {getBlockText(block)}
            </Text>
          ) : (
            <Text flex={1}>{block.spans.map(renderSpan)}</Text>
          )}
        </Row>
      ))}
    </Column>
  );
}
