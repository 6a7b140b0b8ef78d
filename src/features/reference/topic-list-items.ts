import { course } from '@/content/course';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import type { SearchResult } from '@/engine/reference/search-entries';
import type { Definition } from '@/engine/schema/topic';
import { formatCount } from '@/engine/text/prose';

export interface TopicListItem {
  entry: ReferenceEntry;
  matchedDefinitions?: readonly Definition[];
  /** Set on the first item of each card. */
  heading: { title: string; chapterNumber?: number } | undefined;
  isLastInCard: boolean;
}

function createCardItems(
  rows: readonly Pick<TopicListItem, 'entry' | 'matchedDefinitions'>[],
  heading: TopicListItem['heading'],
): TopicListItem[] {
  return rows.map((row, index) => ({
    ...row,
    heading: index === 0 ? heading : undefined,
    isLastInCard: index === rows.length - 1,
  }));
}

export function listChapterItems(entries: readonly ReferenceEntry[]): TopicListItem[] {
  return course.chapters.flatMap(({ id, title, number }) => {
    const rows = entries.filter(({ chapterId }) => chapterId === id).map((entry) => ({ entry }));
    return createCardItems(rows, { title, chapterNumber: number });
  });
}

export function describeResultCount(results: readonly SearchResult[]): string {
  return results.length === 0 ? 'No match' : formatCount(results.length, 'match', 'matches');
}

export function listResultItems(results: readonly SearchResult[]): TopicListItem[] {
  return createCardItems(results, { title: describeResultCount(results) });
}
