import type { Incident } from '@torenwacht/common/incident';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { getMapLocation, type MapPrecision } from '../../utils/mapLocation';
import IconTile from '../base/IconTile';
import Panel from '../base/Panel';
import Row from '../base/Row';
import LocationCaption from './LocationCaption';
import MapPlaceholder from './MapPlaceholder';

interface MapCardProps {
  incident: Incident;
}

const ZOOM_LEVELS: Record<MapPrecision, number> = {
  road: 13,
  street: 14,
  place: 12,
  municipality: 9,
};

export default function MapCard({ incident }: MapCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { MapView } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const location = getMapLocation(incident);

  if (!location) {
    return (
      <Panel>
        <Row
          title={t('incident.unknownLocation')}
          leading={<IconTile icon="map-marker-off-outline" />}
        />
      </Panel>
    );
  }
  const { lat, lon, precision } = location;
  const pinColor =
    precision === 'municipality' ? colors.textSecondary : colors.urgent;
  return (
    <Panel>
      <View style={styles.map}>
        {MapView && (
          <View style={StyleSheet.absoluteFill}>
            <MapView
              center={{ lat, lon }}
              zoomLevel={ZOOM_LEVELS[precision]}
              isDark={isDark}
              pinColor={pinColor}
              pinOutlineColor={colors.white}
              onLoad={() => setIsLoaded(true)}
            />
          </View>
        )}
        {isLoaded ? (
          <View style={styles.caption}>
            <LocationCaption precision={precision} />
          </View>
        ) : (
          <MapPlaceholder
            incident={incident}
            location={location}
            pinColor={pinColor}
          />
        )}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { minHeight: layout.mapHeight },
  // At the top, because Mapbox's logo and attribution take the bottom corners.
  caption: {
    alignSelf: 'flex-start',
    margin: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: layout.radius,
    backgroundColor: colors.surface,
  },
}));
