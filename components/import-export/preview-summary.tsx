import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { StatisticGrid } from '@/components/ui/statistic-grid';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { PendingImport, WordImport } from '@/hooks/import-export/use-word-import';
import { useCatalog } from '@/hooks/use-catalog';
import {
  DEFAULT_LIST_NAME,
  listNoteTexts,
  toListName,
} from '@/shared/import-export/import-changes';
import { hasEdits, type ImportCounts } from '@/shared/import-export/import-preview';
import { findListByName, MAX_LIST_NAME_LENGTH } from '@/shared/my-words/word-list';
import { formatNumber } from '@/shared/text/format-count';

import { LayoutControls } from './layout-controls';
import { LockedItemsNotice } from './locked-items-notice';

interface PreviewSummaryProps {
  wordImport: WordImport;
  pendingImport: PendingImport;
  counts: ImportCounts;
}

export function PreviewSummary({
  wordImport,
  pendingImport,
  counts,
}: PreviewSummaryProps): ReactElement {
  const catalog = useCatalog();
  const { changeOptions, changeSettings } = wordImport;
  const { preview, options, settings } = pendingImport;
  const { list } = settings;

  const statistics = (
    <>
      <StatisticGrid
        statistics={[
          { label: 'In Wordlark', value: formatNumber(counts.catalogWordCount) },
          { label: 'Your own', value: formatNumber(counts.customWordCount) },
          { label: 'To check', value: formatNumber(counts.toCheckCount) },
        ]}
      />
      <LockedItemsNotice items={preview.items} />
    </>
  );
  if (preview.format.type === 'export') {
    return (
      <>
        <Notice message="This is a Wordlark export. Its words, marks, notes and lists are added to yours." />
        {statistics}
      </>
    );
  }

  const isExistingList =
    findListByName(catalog.listWordLists(), toListName(list.name)) !== undefined;
  const hasNoteTexts = preview.items.some(
    (item) => item.status === 'matched' && listNoteTexts(item, true).length > 0,
  );
  return (
    <>
      <TextField
        label="List name"
        icon="pencil"
        placeholder={DEFAULT_LIST_NAME}
        value={list.name}
        maxLength={MAX_LIST_NAME_LENGTH}
        onChangeText={(name) => changeSettings({ ...settings, list: { ...list, name } })}
      />
      {isExistingList && (
        <Text variant="caption">You have a list with this name. These words will join it.</Text>
      )}
      {statistics}
      <LayoutControls
        appliedOptions={preview.format.appliedOptions}
        options={options}
        hasEdits={hasEdits(preview)}
        onChange={changeOptions}
      />
      {!isExistingList && (
        <SwitchRow
          title="Study first"
          subtitle="Ahead of other new words"
          isChecked={list.isStudiedFirst}
          onChange={(isStudiedFirst) =>
            changeSettings({ ...settings, list: { ...list, isStudiedFirst } })
          }
        />
      )}
      {hasNoteTexts && (
        <SwitchRow
          title="Keep the list's meanings"
          subtitle="As notes on the words that Wordlark has"
          isChecked={settings.shouldKeepNotes}
          onChange={(shouldKeepNotes) => changeSettings({ ...settings, shouldKeepNotes })}
        />
      )}
    </>
  );
}
