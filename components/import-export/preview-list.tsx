import { partition } from 'es-toolkit/array/partition';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { RowList } from '@/components/ui/row-list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { PendingImport, WordImport } from '@/hooks/import-export/use-word-import';
import { useProgressView } from '@/hooks/use-progress';
import { useSetting } from '@/hooks/use-setting';
import { describeItem } from '@/shared/import-export/describe-item';
import type { SkippedLine } from '@/shared/import-export/import-entry';
import {
  listCompleteEntries,
  listSplitCorrections,
  type ImportCounts,
  type ImportPreview,
} from '@/shared/import-export/import-preview';
import type { ImportItem } from '@/shared/import-export/match-entries';
import { formatCount, formatNumber } from '@/shared/text/format-count';

import { ItemRow, SkippedLineRow } from './preview-rows';
import { PreviewSummary } from './preview-summary';

type PreviewRow = { id: string } & (
  | { type: 'toCheckHeading' | 'readyHeading' }
  | { type: 'item'; item: ImportItem }
  | { type: 'skippedLine'; line: SkippedLine }
);

function listRows(
  { items, skippedLines }: ImportPreview,
  areSkippedLinesShown: boolean,
): PreviewRow[] {
  function listSection(
    type: 'toCheckHeading' | 'readyHeading',
    sectionItems: ImportItem[],
  ): PreviewRow[] {
    const rows = sectionItems.map((item): PreviewRow => ({
      id: `item:${item.id}`,
      type: 'item',
      item,
    }));
    return rows.length > 0 ? [{ id: type, type }, ...rows] : [];
  }
  const [itemsToCheck, readyItems] = partition(items, ({ status }) => status === 'toCheck');
  const skippedRows = (areSkippedLinesShown ? skippedLines : []).map((line, index): PreviewRow => ({
    id: `skipped:${index}`,
    type: 'skippedLine',
    line,
  }));
  return skippedRows.concat(
    listSection('toCheckHeading', itemsToCheck),
    listSection('readyHeading', readyItems),
  );
}

interface PreviewListProps {
  wordImport: WordImport;
  pendingImport: PendingImport;
  counts: ImportCounts;
  onEditItem: (item: ImportItem) => void;
}

export function PreviewList({
  wordImport,
  pendingImport,
  counts,
  onEditItem,
}: PreviewListProps): ReactElement {
  const progressView = useProgressView();
  const [accent] = useSetting('accent');
  const [areSkippedLinesShown, setAreSkippedLinesShown] = useState(false);
  const { preview, settings } = pendingImport;
  const { applyCorrections } = wordImport;
  const splitCorrections = listSplitCorrections(preview);
  const completeEntries = listCompleteEntries(preview);
  const skippedLineCount = preview.skippedLines.length;

  function renderRow(row: PreviewRow): ReactElement {
    switch (row.type) {
      case 'toCheckHeading':
        return (
          <Section title="To check">
            <Text variant="caption">These are added only if you accept or edit them.</Text>
            {splitCorrections.length > 1 && (
              <Button
                label={`Use the first word of all ${formatNumber(splitCorrections.length)} lines`}
                tone="neutral"
                onPress={() => applyCorrections(splitCorrections)}
              />
            )}
            {completeEntries.length > 1 && (
              <Button
                label={`Keep all ${formatNumber(completeEntries.length)} that have a meaning`}
                tone="neutral"
                onPress={() => applyCorrections(completeEntries)}
              />
            )}
          </Section>
        );
      case 'readyHeading':
        return (
          <Text variant="overline" role="heading" marginTop="$xxs">
            Ready
          </Text>
        );
      case 'skippedLine':
        return <SkippedLineRow line={row.line} />;
      case 'item':
        return (
          <ItemRow
            item={row.item}
            {...describeItem(row.item, progressView, {
              shouldKeepNotes: settings.shouldKeepNotes,
              accent,
            })}
            onAccept={(entry) => applyCorrections([{ id: row.item.id, entry }])}
            onEdit={() => onEditItem(row.item)}
          />
        );
    }
  }

  return (
    <RowList
      items={listRows(preview, areSkippedLinesShown)}
      renderRow={renderRow}
      header={
        <Column gap="$sm" paddingBottom="$sm">
          <PreviewSummary wordImport={wordImport} pendingImport={pendingImport} counts={counts} />
          {skippedLineCount > 0 && (
            <TextButton
              label={`${areSkippedLinesShown ? 'Hide' : 'Show'} ${formatCount(skippedLineCount, 'skipped line')}`}
              onPress={() => setAreSkippedLinesShown(!areSkippedLinesShown)}
            />
          )}
        </Column>
      }
    />
  );
}
