import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import type { MapPrecision } from '../../utils/mapLocation';
import AppText from '../base/AppText';
import Icon from '../base/Icon';

interface LocationCaptionProps {
  precision: MapPrecision;
}

export default function LocationCaption({
  precision,
}: LocationCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.caption}>
      <Icon
        name="map-marker-radius-outline"
        color={colors.textSecondary}
        size={15}
      />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t(`detail.precision.${precision}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
