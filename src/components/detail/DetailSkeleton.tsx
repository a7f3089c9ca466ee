import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import Panel from '../base/Panel';
import Skeleton from '../base/Skeleton';
import SkeletonBlock from '../base/SkeletonBlock';

const UNIT_ROW_COUNT = 3;

/** The shapes of the hero, the map and the units. */
export default function DetailSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Skeleton label={t('detail.loading')}>
      <View style={styles.hero}>
        <SkeletonBlock width="50%" height={12} />
        <SkeletonBlock width="75%" height={28} />
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock width={128} height={22} />
      </View>
      <View style={styles.sections}>
        <SkeletonBlock width="100%" height={layout.mapHeight} />
        <SkeletonBlock width="45%" height={14} />
        <Panel>
          {Array.from({ length: UNIT_ROW_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <SkeletonBlock width={40} height={40} />
              <View style={styles.lines}>
                <SkeletonBlock width="45%" height={15} />
                <SkeletonBlock width="70%" height={11} />
              </View>
            </View>
          ))}
        </Panel>
      </View>
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    gap: layout.cardGap,
    paddingHorizontal: layout.screenPadding,
    paddingVertical: 20,
    backgroundColor: colors.controlTrack,
  },
  sections: { gap: layout.screenPadding, padding: layout.screenPadding },
  row: { flexDirection: 'row', gap: 12, padding: layout.cardPadding },
  lines: { flex: 1, justifyContent: 'center', gap: 7 },
}));
