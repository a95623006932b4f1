import type { Catalog } from '@/shared/catalog/catalog';
import type { Root, Topic } from '@/shared/catalog/word-group-schema';

import { resolveWordGroup, type WordGroup } from './word-group';
import { toSearchKey } from './word-query';

export interface GroupSection {
  title: string;
  groups: WordGroup[];
}

function splitSearchKeys(text: string): string[] {
  return text
    .split(/[\s,]+/)
    .map(toSearchKey)
    .filter((key) => key !== '');
}

/** True if each word of `searchText` starts a word of `texts`. */
function matchesSearch(texts: string[], searchText: string): boolean {
  return splitSearchKeys(searchText).every((prefix) =>
    texts.flatMap(splitSearchKeys).some((key) => key.startsWith(prefix)),
  );
}

/** Returns every section of the browse screen, each with its groups that match `searchText`. */
export function listGroupSections(catalog: Catalog, searchText: string): GroupSection[] {
  const listTopicGroups = (kind: Topic['kind']): WordGroup[] =>
    catalog
      .listTopics()
      .filter((topic) => topic.kind === kind)
      .filter(({ title, description }) => matchesSearch([title, description], searchText))
      .flatMap(({ id }) => resolveWordGroup(catalog, { type: 'topic', id }) ?? []);

  const listRootGroups = (kind: Root['kind']): WordGroup[] =>
    catalog
      .listRoots()
      .filter((root) => root.kind === kind)
      .filter(({ forms, meaning }) => matchesSearch([...forms, meaning], searchText))
      .flatMap(({ id }) => resolveWordGroup(catalog, { type: 'root', id }) ?? []);

  const listGroups = catalog
    .listWordLists()
    .filter(({ name }) => matchesSearch([name], searchText))
    .flatMap(({ id }) => resolveWordGroup(catalog, { type: 'list', id }) ?? []);

  return [
    { title: 'Lists', groups: listGroups },
    { title: 'Subjects', groups: listTopicGroups('topic') },
    { title: 'Meanings', groups: listTopicGroups('meaning') },
    { title: 'Roots', groups: listRootGroups('root') },
    { title: 'Prefixes', groups: listRootGroups('prefix') },
    { title: 'Suffixes', groups: listRootGroups('suffix') },
  ];
}
