import type { Service } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../data/icons';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useServices } from '../../hooks/useServices';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { SERVICE_COLORS } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { toggleItem } from '../../utils/toggleItem';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';

interface ServiceChipProps {
  service: Service;
}

export default function ServiceChip({ service }: ServiceChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { haptics } = useServices();
  const isNarrow = useIsNarrowLayout();
  const listFilter = useSettingsStore(state => state.listFilter);
  const isOn = listFilter.includes(service);
  const { background, text } = tints[SERVICE_COLORS[service].tint];
  const color = isOn ? text : colors.textSecondary;

  function toggleService(): void {
    haptics.triggerFeedback('selection');
    updateSettings({ listFilter: toggleItem(listFilter, service) });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      onPress={toggleService}
      style={[
        styles.chip,
        !isNarrow && styles.equalWidth,
        isOn && { backgroundColor: background, borderColor: background },
      ]}
    >
      {!isNarrow && (
        <Icon name={SERVICE_ICONS[service]} color={color} size={18} />
      )}
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={layout.compactFontScale}
        style={[styles.label, { color }, !isOn && styles.labelOff]}
      >
        {t(`services.${service}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: layout.radius,
  },
  equalWidth: { flexBasis: 0 },
  label: { flexShrink: 1 },
  labelOff: { textDecorationLine: 'line-through' },
}));
