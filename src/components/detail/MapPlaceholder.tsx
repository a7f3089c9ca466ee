import type { Incident } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { MapLocation } from '../../utils/mapLocation';
import AppText from '../base/AppText';
import PulseDot from '../base/PulseDot';
import MapAnchor from '../map/MapAnchor';
import ProvinceMap from '../map/ProvinceMap';
import LocationCaption from './LocationCaption';

interface MapPlaceholderProps {
  incident: Incident;
  location: MapLocation;
  pinColor: string;
}

const PROVINCE_SIZE = 164;
const NARROW_PROVINCE_SIZE = 136;
const PROVINCE_MARGIN = 8;

/** Stands in for the map tiles without a token, while loading and on failure. */
export default function MapPlaceholder({
  incident: { place, municipality },
  location,
  pinColor,
}: MapPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View testID="map-placeholder" style={styles.container}>
      <View style={styles.province}>
        <ProvinceMap size={isNarrow ? NARROW_PROVINCE_SIZE : PROVINCE_SIZE}>
          <MapAnchor coordinates={location}>
            <PulseDot size={15} color={pinColor} outlineColor={colors.white} />
          </MapAnchor>
        </ProvinceMap>
      </View>
      <View style={styles.texts}>
        {place !== null && (
          <AppText
            variant="header"
            maxFontSizeMultiplier={layout.compactFontScale}
          >
            {place}
          </AppText>
        )}
        {municipality !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('incident.municipality', { municipality })}
          </AppText>
        )}
      </View>
      <LocationCaption precision={location.precision} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 6,
    padding: layout.cardPadding,
    backgroundColor: colors.surfaceMuted,
  },
  province: {
    position: 'absolute',
    top: PROVINCE_MARGIN,
    right: PROVINCE_MARGIN,
  },
  // The texts start below the province's wide northern half.
  texts: {
    marginTop: PROVINCE_SIZE / 2 + PROVINCE_MARGIN,
    marginRight: PROVINCE_SIZE / 3,
  },
}));
