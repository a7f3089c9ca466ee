import { formatClockTime } from '@torenwacht/common/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import type { TimelineEntry } from '../../utils/buildTimeline';
import AppText from '../base/AppText';
import Touchable from '../base/Touchable';

interface TimelineRowProps {
  entry: TimelineEntry;
  isCurrent: boolean;
  isLast: boolean;
  onPress: () => void;
}

export default function TimelineRow({
  entry,
  isCurrent,
  isLast,
  onPress,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const timeLabel = (
    <AppText variant="label" style={styles.time}>
      {formatClockTime(Date.parse(entry.incident.dispatchedAt))}
    </AppText>
  );
  return (
    <Touchable aria-selected={isCurrent} onPress={onPress} style={styles.row}>
      {!hasLargeText && timeLabel}
      <View style={styles.track}>
        <View style={[styles.dot, isCurrent && styles.currentDot]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        {hasLargeText && timeLabel}
        <AppText variant="rowTitle">{entry.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {entry.description}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: layout.cardPadding },
  time: { marginTop: 1, fontVariant: ['tabular-nums'] },
  track: { alignItems: 'center', gap: 4, paddingTop: 4 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.marker,
  },
  currentDot: { backgroundColor: colors.urgent, borderColor: colors.urgent },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1, gap: 1, paddingBottom: layout.cardPadding },
}));
