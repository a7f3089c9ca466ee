import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { shadows } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import Row, { type RowProps } from './Row';
import Touchable from './Touchable';

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, for touch and for screen readers. */
export default function SwitchRow({
  isOn,
  onChange,
  leading,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isOn)}
    >
      <Row
        {...rowProps}
        leading={!isNarrow && leading}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.controlTrack,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.white,
    boxShadow: shadows.control,
  },
}));
