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
  SearchField,
  useScreenContentStyle,
} from '../../ui';
import { LoadingRows, ReadFailure } from './query-states';
import { ColumnTitles } from './record-columns';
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
  /** The titles of the `cells` that `Row` has. */
  columnTitles?: readonly string[];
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

function DayHeader(props: { dayEpochMs: number; columnTitles?: readonly string[] }) {
  return (
    <View style={styles.dayHeader}>
      <CardSegmentHeader title={formatDay(props.dayEpochMs, useEpochMs())} />
      {props.columnTitles && <ColumnTitles titles={props.columnTitles} />}
    </View>
  );
}

/** Reads again when the search, a stored record or `revision` changes. */
function usePagedList<Item extends { id: string }>(
  { getPage, revision }: RecordListProps<Item>,
  searchText: string,
) {
  const [list] = useState(() => createPagedList(getPage));
  const editCount = useEditCount();

  useEffect(() => {
    void list.reloadItems(searchText);
  }, [list, searchText, editCount]);

  useEffect(() => {
    if (list.state.getState().status === 'ready') void list.refreshFirstPage();
  }, [list, revision]);

  return list;
}

/** A searchable list by day, which loads one page at a time. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { subject, getEpochMs, Row, columnTitles } = props;
  const [searchText, setSearchText] = useState('');
  const list = usePagedList(props, searchText);
  const { items, nextCursor, status, searchText: appliedSearchText } = useStore(list.state);
  const sections = useMemo(() => groupByDay(items, getEpochMs), [items, getEpochMs]);
  const contentStyle = useScreenContentStyle();

  const hasMore = nextCursor !== null;
  const isEmpty = status !== 'loading' && items.length === 0;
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
        isCompact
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
      renderSectionHeader={({ section }) => (
        <DayHeader dayEpochMs={section.dayEpochMs} columnTitles={columnTitles} />
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <Row item={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {props.notice}
          {(!isEmpty || isSearching) && (
            <View style={styles.toolbar}>
              <View style={styles.search}>
                <SearchField
                  accessibilityLabel={`Search ${subject}`}
                  placeholder={props.searchPlaceholder}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              </View>
              {items.length > 0 && !isSearching && props.actions}
            </View>
          )}
        </View>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={hasMore ? () => void list.loadNextPage() : undefined}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 12 },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  search: { flexGrow: 4, flexShrink: 1, flexBasis: 300 },
  dayHeader: { flexDirection: 'row', justifyContent: 'space-between' },
});
