import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsPushEnabled } from '../../hooks/useIsPushEnabled';
import { useServices } from '../../hooks/useServices';
import { useSubscriptionStore } from '../../stores/subscriptionStore';
import { displayToast } from '../../stores/toastStore';
import { layout } from '../../theme/layout';
import { reportSettingsFailure } from '../../utils/reportSettingsFailure';
import Button from '../base/Button';

/** The test alarm, or the way to the system settings while permission is denied. */
export default function StatusAction(): ReactNode {
  const { t } = useTranslation();
  const { notificationSettings, subscriptionSync } = useServices();
  const isDenied = useSubscriptionStore(state => state.permission === 'denied');
  const isPushEnabled = useIsPushEnabled();
  const [isSending, setIsSending] = useState(false);

  async function sendTestAlarm(): Promise<void> {
    setIsSending(true);
    const result = await subscriptionSync.sendTestAlarm();
    setIsSending(false);
    displayToast({
      type: result === 'sent' ? 'success' : 'error',
      message: t(`status.testAlarmResults.${result}`),
    });
  }

  return isDenied ? (
    <Button
      size="small"
      label={t('status.enablePermission')}
      trailingIcon="open-in-new"
      onPress={() =>
        notificationSettings.openAppSettings().catch(reportSettingsFailure)
      }
      style={styles.button}
    />
  ) : (
    <Button
      variant="secondary"
      size="small"
      icon="bell-ring-outline"
      label={t('status.testAlarm')}
      isDisabled={!isPushEnabled}
      isBusy={isSending}
      onPress={sendTestAlarm}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: layout.cardPadding, minHeight: layout.fieldHeight },
});
