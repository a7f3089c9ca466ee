import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export default function PageIndicator({
  pageIndex,
  pageCount,
}: PageIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={t('onboarding.progress', {
        pageNumber: pageIndex + 1,
        pageCount,
      })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: 8 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.controlTrack,
  },
  activeDot: { width: 20, backgroundColor: colors.textPrimary },
}));
