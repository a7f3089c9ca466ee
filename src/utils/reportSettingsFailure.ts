import i18n from '../i18n/i18n';
import { displayError } from '../stores/toastStore';

export function reportSettingsFailure(): void {
  displayError(i18n.t('settings.systemSettingsFailed'));
}
