import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import Skeleton from '../base/Skeleton';
import SkeletonBlock from '../base/SkeletonBlock';
import StripedCard from '../base/StripedCard';

const CARD_COUNT = 7;

export default function IncidentListSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Skeleton label={t('live.loading')}>
      <View style={styles.cards}>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <StripedCard key={index}>
            <View style={styles.lines}>
              <SkeletonBlock width="35%" height={10} />
              <SkeletonBlock width="75%" height={18} />
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width={64} height={19} />
            </View>
          </StripedCard>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: layout.cardGap, padding: layout.screenPadding },
  lines: { gap: 8 },
});
