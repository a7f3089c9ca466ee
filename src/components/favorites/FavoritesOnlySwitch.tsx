import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertCounts } from '../../hooks/useAlertCounts';
import { useIsPushEnabled } from '../../hooks/useIsPushEnabled';
import { useHasFavorites } from '../../stores/favoriteStore';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import IconTile from '../base/IconTile';
import SwitchRow from '../base/SwitchRow';

interface FavoritesOnlySwitchProps {
  leading?: ReactNode;
}

/** The switch, with a description of what it means for this user. */
export default function FavoritesOnlySwitch({
  leading,
}: FavoritesOnlySwitchProps): ReactNode {
  const { t } = useTranslation();
  const favoritesOnly = useSettingsStore(state => state.favoritesOnly);
  const hasMajorOverride = useSettingsStore(
    state => state.majorIncidentOverrideEnabled,
  );
  const isPushEnabled = useIsPushEnabled();
  const hasFavorites = useHasFavorites();
  const { audible, silent } = useAlertCounts();
  const lacksFavorites = favoritesOnly && !hasFavorites;

  function getDescription(): string {
    if (lacksFavorites) {
      return t(
        hasMajorOverride
          ? 'favorites.onlyMajorIncidents'
          : 'favorites.onlyWithoutFavorites',
      );
    }
    if (!isPushEnabled) {
      return t('favorites.onlyWithoutPush');
    }
    return favoritesOnly
      ? t('favorites.onlyCount', { count: audible + silent })
      : t('favorites.onlyOff');
  }

  return (
    <SwitchRow
      title={t('favorites.only')}
      description={getDescription()}
      leading={lacksFavorites ? <IconTile icon="alert" tint="red" /> : leading}
      isOn={favoritesOnly}
      onChange={isOn => updateSettings({ favoritesOnly: isOn })}
    />
  );
}
