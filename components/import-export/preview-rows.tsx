import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Card, Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { MAX_ROW_TEXT_LENGTH } from '@/shared/import-export/describe-item';
import type { ImportEntry, SkippedLine } from '@/shared/import-export/import-entry';
import type { ImportItem } from '@/shared/import-export/match-entries';
import { shortenText } from '@/shared/text/shorten-text';

const SKIP_REASON_LABELS: Record<SkippedLine['reason'], string> = {
  header: 'Column names',
  title: 'Above the column names',
  comment: 'Starts with #',
  no_term: 'No word in the word column',
  duplicate: 'Merged with an earlier line',
  other_sheet: 'On another sheet',
  left_out: 'You left this out',
};

interface ItemRowProps {
  item: ImportItem;
  title: string;
  subtitle: string;
  onAccept: (suggestion: ImportEntry) => void;
  onEdit: () => void;
}

export function ItemRow({ item, title, subtitle, onAccept, onEdit }: ItemRowProps): ReactElement {
  const problem = item.status === 'toCheck' ? item.problem : undefined;
  if (!problem || !('suggestion' in problem)) {
    const icon = problem ? (
      <Icon name="pencil" />
    ) : (
      <Icon name="checkmark-circle" color="successText" />
    );
    return <ListRow title={title} subtitle={subtitle} accessory={icon} onPress={onEdit} />;
  }

  return (
    <Card
      alignItems="center"
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="flex-end"
      rowGap="$xxs"
      paddingVertical="$sm"
    >
      <Column accessible flexGrow={1} flexShrink={1}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </Column>
      <Row gap="$xxs">
        <IconButton label={`Edit ${title}`} icon="pencil" onPress={onEdit} />
        <Button label="Yes" size="small" onPress={() => onAccept(problem.suggestion)} />
      </Row>
    </Card>
  );
}

export function SkippedLineRow({ line }: { line: SkippedLine }): ReactElement {
  return (
    <Card accessible backgroundColor="$tint" gap={0} paddingVertical="$sm">
      <Text variant="label">{shortenText(line.text, MAX_ROW_TEXT_LENGTH)}</Text>
      <Text variant="caption">{SKIP_REASON_LABELS[line.reason]}</Text>
    </Card>
  );
}
