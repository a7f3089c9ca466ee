import { TONES } from '@torenwacht/common/tones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTonePreview } from '../../hooks/useTonePreview';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../theme/useTheme';
import Icon from '../base/Icon';
import Panel from '../base/Panel';
import Row from '../base/Row';
import Section from '../base/Section';
import Touchable from '../base/Touchable';
import AudibilityNotice from './AudibilityNotice';

export default function ToneSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const selectedTone = useSettingsStore(state => state.tone);
  const { playingTone, togglePreview } = useTonePreview();
  return (
    <Section title={t('settings.tone')}>
      <Panel>
        {TONES.map(tone => {
          const isSelected = tone === selectedTone;
          const color = isSelected ? colors.accentText : colors.textSecondary;
          const previewIcon =
            tone === playingTone ? 'volume-high' : 'play-circle-outline';
          return (
            <Touchable
              key={tone}
              role="radio"
              aria-checked={isSelected}
              style={isSelected && { backgroundColor: colors.accentTint }}
              onPress={() => {
                updateSettings({ tone });
                togglePreview(tone);
              }}
            >
              <Row
                title={t(`tones.${tone}`)}
                leading={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={color}
                  />
                }
                trailing={
                  !hasLargeText && <Icon name={previewIcon} color={color} />
                }
              />
            </Touchable>
          );
        })}
      </Panel>
      <AudibilityNotice />
    </Section>
  );
}
