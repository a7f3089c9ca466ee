import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  markArrivalsSeen,
  selectHasUnseenArrivals,
  useCounterStore,
} from '../stores/counterStore';
import { createThemedStyles } from '../theme/createThemedStyles';
import TabBarButton from './TabBarButton';
import type { TabRoutes } from './types';

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const hasUnseenArrivals = useCounterStore(selectHasUnseenArrivals);
  const isLiveActive = state.routes[state.index]?.name === 'Live';

  useEffect(() => {
    if (isLiveActive && hasUnseenArrivals) {
      markArrivalsSeen();
    }
  }, [isLiveActive, hasUnseenArrivals]);

  return (
    <View
      collapsable={false}
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabBarButton
          key={key}
          name={name as keyof TabRoutes}
          isActive={index === state.index}
          hasBadge={name === 'Live' && hasUnseenArrivals && !isLiveActive}
          onPress={() => {
            // A list scrolls to its top on this event from its active tab.
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
