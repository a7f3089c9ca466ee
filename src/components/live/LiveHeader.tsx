import { SERVICES } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import AppText from '../base/AppText';
import Logo from '../base/Logo';
import ConnectionPulse from './ConnectionPulse';
import ServiceChip from './ServiceChip';

export default function LiveHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.brandRow}>
        <Logo size={38} />
        <View style={styles.brand}>
          <AppText role="heading" variant="header" allowFontScaling={false}>
            {t('app.name')}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
          >
            {t('app.region')}
          </AppText>
        </View>
        <ConnectionPulse />
      </View>
      <View style={styles.chips}>
        {SERVICES.map(service => (
          <ServiceChip key={service} service={service} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 12,
    paddingHorizontal: layout.screenPadding,
    paddingTop: 8,
    paddingBottom: 12,
  },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  brand: { flex: 1 },
  chips: { flexDirection: 'row', gap: 8 },
});
