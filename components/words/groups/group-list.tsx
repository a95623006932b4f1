import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/layout';
import { RowList } from '@/components/ui/row-list';
import { Section } from '@/components/ui/section';
import { ToolbarButton } from '@/components/ui/toolbar-button';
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
        <Row>
          <ToolbarButton label="New list" icon="add" onPress={() => router.push('/lists/new')} />
          <ToolbarButton
            label="Import"
            icon="download-outline"
            onPress={() => router.push('/import')}
          />
        </Row>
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
