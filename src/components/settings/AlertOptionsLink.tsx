import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSettingsStore, type Settings } from '../../stores/settingsStore';
import { joinParts } from '../../utils/describeIncident';
import LinkRow from '../base/LinkRow';

function countActiveFilters(settings: Settings): number {
  const switches = [
    settings.priorityThreshold !== null,
    !settings.followUpSoundEnabled,
    settings.majorIncidentOverrideEnabled,
  ];
  return (
    switches.filter(Boolean).length + settings.excludedIncidentTypes.length
  );
}

export default function AlertOptionsLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const quietHours = useSettingsStore(state => state.quietHours);
  const filterCount = useSettingsStore(countActiveFilters);
  const summary = joinParts(
    [
      quietHours && t('alertOptions.summaryQuiet', quietHours),
      filterCount > 0 &&
        t('alertOptions.summaryFilters', { count: filterCount }),
    ],
    ' · ',
  );
  return (
    <LinkRow
      icon={isNarrow ? undefined : 'weather-night'}
      title={t('alertOptions.title')}
      description={summary || t('alertOptions.summaryOff')}
      onPress={() => navigation.navigate('AlertOptions')}
    />
  );
}
