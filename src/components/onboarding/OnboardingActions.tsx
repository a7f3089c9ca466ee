import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useHasFavorites } from '../../stores/favoriteStore';
import { updateSettings } from '../../stores/settingsStore';
import { useSubscriptionStore } from '../../stores/subscriptionStore';
import Button from '../base/Button';
import AddFavoriteSheet from '../favorites/AddFavoriteSheet';
import type { OnboardingPageName } from './OnboardingPage';

interface OnboardingActionsProps {
  pageName: OnboardingPageName;
  onNext: () => void;
}

export default function OnboardingActions({
  pageName,
  onNext,
}: OnboardingActionsProps): ReactNode {
  const { t } = useTranslation();
  const { subscriptionSync } = useServices();
  const permission = useSubscriptionStore(state => state.permission);
  const hasFavorites = useHasFavorites();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function renderOptionalStep(label: string, onPress: () => void): ReactNode {
    return (
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('onboarding.later')}
          onPress={onNext}
        />
        <Button label={label} onPress={onPress} style={styles.mainButton} />
        {isSheetOpen && (
          <AddFavoriteSheet onClose={closeSheet} onAdd={closeSheet} />
        )}
      </View>
    );
  }

  if (pageName === 'notifications' && permission === 'undetermined') {
    return renderOptionalStep(
      t('onboarding.notifications.action'),
      subscriptionSync.requestPermission,
    );
  }
  if (pageName === 'favorites' && !hasFavorites) {
    return renderOptionalStep(t('onboarding.favorites.action'), () =>
      setIsSheetOpen(true),
    );
  }
  if (pageName === 'disclaimer') {
    return (
      <Button
        label={t('onboarding.disclaimer.action')}
        onPress={() => updateSettings({ onboardingDone: true })}
      />
    );
  }
  return (
    <Button
      label={t('onboarding.next')}
      trailingIcon="arrow-right"
      onPress={onNext}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  mainButton: { flex: 1, paddingHorizontal: 8 },
});
