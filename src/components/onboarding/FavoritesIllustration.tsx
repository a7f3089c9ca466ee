import { findPlaces } from '@torenwacht/common/places';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { useFavoriteStore } from '../../stores/favoriteStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import PulseDot from '../base/PulseDot';
import MapAnchor from '../map/MapAnchor';
import ProvinceMap from '../map/ProvinceMap';

const EXAMPLE_PLACE_NAMES = ['Winsum', 'Veendam'];

/** Marks the user's first favourite, or examples until there is one. */
export default function FavoritesIllustration(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const favorite = useFavoriteStore(
    state => state.places[0] ?? state.stations[0],
  );
  const names = favorite ? [favorite.name] : EXAMPLE_PLACE_NAMES;
  const progress = useLoopProgress(1400, 'alternate');
  const floatStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -30 - 6 * progress.get() }],
  }));
  return (
    <View style={styles.container}>
      <ProvinceMap size={310}>
        {names.flatMap(findPlaces).map(place => (
          <MapAnchor key={place.name} coordinates={place}>
            <PulseDot
              size={16}
              color={colors.urgent}
              outlineColor={colors.white}
            />
            <Animated.View style={[styles.label, floatStyle]}>
              <Icon name="star" color={colors.accent} size={15} />
              <AppText variant="label" color="white">
                {place.baseName}
              </AppText>
            </Animated.View>
          </MapAnchor>
        ))}
      </ProvinceMap>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center' },
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: layout.radius,
    backgroundColor: colors.surfaceStrong,
  },
}));
