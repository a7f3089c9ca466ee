import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import AppText from '../base/AppText';
import IconButton from '../base/IconButton';
import Row from '../base/Row';

interface TimeStepperProps {
  label: string;
  clockTime: string;
  onStep: (direction: 1 | -1) => void;
}

export default function TimeStepper({
  label,
  clockTime,
  onStep,
}: TimeStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      title={label}
      trailing={
        <View collapsable={false} aria-live="polite" style={styles.stepper}>
          <IconButton
            icon="minus"
            label={t('alertOptions.earlier', { label })}
            onPress={() => onStep(-1)}
          />
          <AppText
            variant="header"
            maxFontSizeMultiplier={layout.headlineFontScale}
            style={styles.time}
          >
            {clockTime}
          </AppText>
          <IconButton
            icon="plus"
            label={t('alertOptions.later', { label })}
            onPress={() => onStep(1)}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: layout.radiusLarge,
    backgroundColor: colors.surfaceMuted,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
