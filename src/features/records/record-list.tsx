import { startOfDay } from 'date-fns/startOfDay';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatDay } from '../../core/history/describe-entry';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { createPagedList } from '../../runtime/history/paged-list';
import type { Page, PageQuery } from '../../storage/history/json-rows';
import {
  CardSegment,
  CardSegmentHeader,
  EmptyState,
  IconTile,
  SCREEN_CONTENT_STYLE,
  SearchField,
} from '../../ui';
import { LoadingRows, ReadFailure } from './query-states';
import { useEditCount } from './use-record-query';

interface RecordListProps<Item> {
  /** What the list holds, in lower case. */
  subject: string;
  searchPlaceholder: string;
  getPage: (query: PageQuery) => Promise<Page<Item>>;
  getEpochMs: (item: Item) => number;
  /** Changes whenever the newest items do. */
  revision?: number;
  Row: ComponentType<{ item: Item }>;
  emptyState: ReactElement;
  notice?: ReactNode;
  /** Buttons that apply to the whole list, which a search hides. */
  actions?: ReactNode;
  /** Follows the last item, except in search results. */
  footer?: ReactElement;
}

interface DaySection<Item> {
  key: string;
  dayEpochMs: number;
  data: Item[];
}

/** `items` has the newest first. */
function groupByDay<Item>(items: Item[], getEpochMs: (item: Item) => number): DaySection<Item>[] {
  const sections: DaySection<Item>[] = [];
  for (const item of items) {
    if (getEpochMs(item) < (sections.at(-1)?.dayEpochMs ?? Infinity)) {
      const dayEpochMs = startOfDay(getEpochMs(item)).getTime();
      sections.push({ key: String(dayEpochMs), dayEpochMs, data: [] });
    }
    sections.at(-1)?.data.push(item);
  }
  return sections;
}

function DayHeader({ dayEpochMs }: { dayEpochMs: number }) {
  return <CardSegmentHeader title={formatDay(dayEpochMs, useEpochMs())} />;
}

/** A searchable list by day, which loads one page at a time. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { subject, getEpochMs, revision, Row } = props;
  const [list] = useState(() => createPagedList(props.getPage));
  const { items, nextCursor, status, searchText: appliedSearchText } = useStore(list.state);
  const [searchText, setSearchText] = useState('');
  const editCount = useEditCount();
  const sections = useMemo(() => groupByDay(items, getEpochMs), [items, getEpochMs]);

  useEffect(() => {
    void list.reloadItems(searchText);
  }, [list, searchText, editCount]);

  useEffect(() => {
    if (list.state.getState().status === 'ready') void list.refreshFirstPage();
  }, [list, revision]);

  const hasMore = nextCursor !== null;
  const isEmpty = status === 'ready' && items.length === 0;
  const isSearching = searchText !== '' || appliedSearchText !== '';

  function renderFooter() {
    if (status === 'failed') {
      return <ReadFailure subject={subject} onRetry={() => void list.reloadItems(searchText)} />;
    }
    if (status === 'loading' || hasMore) return <LoadingRows />;
    if (!isSearching) return isEmpty ? props.emptyState : props.footer;
    if (!isEmpty) return null;
    return (
      <EmptyState
        illustration={<IconTile icon={SearchX} color="stale" size={56} />}
        title="No matches"
        message={`Nothing in your ${subject} matches “${appliedSearchText.trim()}”.`}
        action={{ label: `Show all ${subject}`, onPress: () => setSearchText('') }}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => <DayHeader dayEpochMs={section.dayEpochMs} />}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <Row item={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {props.notice}
          {(!isEmpty || isSearching) && (
            <SearchField
              accessibilityLabel={`Search ${subject}`}
              placeholder={props.searchPlaceholder}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {items.length > 0 && !isSearching && props.actions}
        </View>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={hasMore ? () => void list.loadNextPage() : undefined}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 12 },
});
