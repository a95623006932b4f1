import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { RowList } from '@/components/ui/row-list';
import { Section } from '@/components/ui/section';
import type { GroupSection } from '@/shared/words/group-sections';
import type { WordGroup } from '@/shared/words/word-group';

import { GroupRow } from './group-row';

interface GroupItem {
  id: string;
  group: WordGroup;
  /** Set on the first item of each section. */
  sectionTitle?: string;
}

function renderGroupItem({ group, sectionTitle }: GroupItem): ReactElement {
  const row = <GroupRow group={group} />;
  if (!sectionTitle) return row;
  return (
    <Section title={sectionTitle}>
      {group.list && (
        <Button
          label="New list"
          icon="add"
          size="small"
          tone="neutral"
          onPress={() => router.push('/lists/new')}
        />
      )}
      {row}
    </Section>
  );
}

interface GroupListProps {
  sections: GroupSection[];
  header?: ReactElement;
}

export function GroupList({ sections, header }: GroupListProps): ReactElement {
  const items = sections.flatMap(({ title, groups }) =>
    groups.map((group, index) => ({
      id: `${group.key.type}/${group.key.id}`,
      group,
      sectionTitle: index === 0 ? title : undefined,
    })),
  );
  return <RowList items={items} renderRow={renderGroupItem} header={header} />;
}
