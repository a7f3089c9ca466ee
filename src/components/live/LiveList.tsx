import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useLiveIncidents } from '../../hooks/useLiveIncidents';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { useAds } from '../../stores/adStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { buildLiveItems, type LiveItem } from '../../utils/buildLiveItems';
import ListCell from '../base/ListCell';
import LiveEmptyState from './LiveEmptyState';
import LiveListItem from './LiveListItem';
import NewIncidentsPill from './NewIncidentsPill';

/** Beyond this scroll offset, new incidents wait behind the pill. */
const FREEZE_OFFSET = 40;
/** Keeps the empty state's retry button above the toast of a failed poll. */
const TOAST_CLEARANCE = 80;

function renderItem({ item }: { item: LiveItem }): ReactElement {
  return (
    <ListCell>
      <LiveListItem item={item} />
    </ListCell>
  );
}

export default function LiveList(): ReactNode {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<LiveItem>>(null);
  const [isScrolledDown, setIsScrolledDown] = useState(false);
  const listFilter = useSettingsStore(state => state.listFilter);
  const { visibleIncidents, pendingCount } = useLiveIncidents(
    listFilter,
    isScrolledDown,
  );
  const { isRefreshing, refreshIncidents } = useManualRefresh();
  const ads = useAds();
  const items = useMemo(
    () => buildLiveItems(visibleIncidents, ads),
    [visibleIncidents, ads],
  );
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsScrolledDown(false);
  }, [listFilter]);

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshIncidents}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );

  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.emptyContent}
      >
        <LiveEmptyState />
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="live-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={event =>
          setIsScrolledDown(event.nativeEvent.contentOffset.y > FREEZE_OFFSET)
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {pendingCount > 0 && (
        <NewIncidentsPill
          count={pendingCount}
          onPress={() =>
            listRef.current?.scrollToOffset({ offset: 0, animated: true })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: layout.cardGap / 2, paddingBottom: layout.cardGap },
  emptyContent: {
    flexGrow: 1,
    padding: layout.screenPadding,
    paddingBottom: TOAST_CLEARANCE,
  },
});
