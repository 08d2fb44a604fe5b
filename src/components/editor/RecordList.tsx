import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import searchIllustration from '@assets/illustrations/state-search.webp';
import type { ContentByKind, ContentKind } from '@domain/editor/contentKinds';
import { createRecordSearch } from '@domain/editor/recordList';

import { FilterChips } from '@/components/app/FilterChips';
import { StaleListNotice } from '@/components/app/StaleListNotice';
import { ResultRow } from '@/components/map/ResultRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNow } from '@/hooks/app/useNow';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useEditorRecords } from '@/hooks/editor/useEditorRecords';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

import { CLOCK_INTERVAL_MS } from './kinds/kindDefinition';
import { KIND_DEFINITIONS } from './kinds/kindDefinitions';

type ListFilter = 'unverified' | 'unpublished';

interface RecordListProps<Kind> {
  kind: Kind;
  initialFilter: ListFilter | null;
}

export function RecordList<Kind extends ContentKind>({
  kind,
  initialFilter,
}: RecordListProps<Kind>): ReactNode {
  const definition = KIND_DEFINITIONS[kind];
  const { records, status, error, refresh } = useEditorRecords(kind);
  const pullToRefreshProps = usePullToRefresh(refresh);
  const { bottom } = useSafeAreaInsets();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);

  const searchRecords = useMemo(() => {
    function getText(record: ContentByKind[Kind]): string {
      const { title, subtitle } = definition.describe(record);
      return `${title} ${subtitle}`;
    }
    return createRecordSearch(records, getText, definition.compareRecords);
  }, [records, definition]);

  const matchingRecords = useMemo(
    () =>
      searchRecords(query).filter((record) =>
        filter === 'unverified'
          ? definition.needsVerification?.(record, now)
          : filter === null || !record.active,
      ),
    [searchRecords, query, filter, definition, now],
  );

  const createAction = {
    label: translate(`editor.kinds.${kind}.create`),
    onPress: () => router.navigate(`/editor/${kind}/new`),
  };

  function renderRecord({ item }: { item: ContentByKind[Kind] }): ReactElement {
    const tags = definition.getTags?.(item, now) ?? [];
    return (
      <ResultRow
        {...definition.describe(item)}
        tags={item.active ? tags : [{ label: translate('editor.list.unpublished'), icon: 'eye-off-outline' }]}
        onPress={() => router.navigate(`/editor/${kind}/${item.id}`)}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (status !== 'ready') {
      return status === 'loading' ? <Skeleton count={6} /> : <ErrorState error={error} onRetry={refresh} />;
    }
    const reason = records.length === 0 ? 'empty' : 'noMatch';
    return (
      <EmptyState
        illustration={searchIllustration}
        title={translate(`editor.list.${reason}.title`)}
        message={translate(`editor.list.${reason}.message`)}
        action={createAction}
      />
    );
  }

  return (
    <Screen
      title={translate(`editor.kinds.${kind}.title`)}
      headerAction={<IconButton {...createAction} icon="add" variant="primary" />}
      isScrollable={false}
    >
      <View style={styles.search}>
        <SearchField
          placeholder={translate('editor.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FilterChips<ListFilter>
        allLabel={translate('editor.list.filters.all')}
        values={definition.needsVerification ? ['unverified', 'unpublished'] : ['unpublished']}
        getLabel={(value) => translate(`editor.list.filters.${value}`)}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <FlashList
        {...pullToRefreshProps}
        key={`${filter}:${query}`}
        data={matchingRecords}
        keyExtractor={({ id }) => id}
        renderItem={renderRecord}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.list, paddingBottom: bottom + spacing.screen }}
        ListHeaderComponent={<StaleListNotice status={status} error={error} refresh={refresh} />}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
