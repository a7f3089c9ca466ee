import type { PushMessage } from '@torenwacht/common/pushData';
import { formatClockTime, SECOND_MS } from '@torenwacht/common/time';
import type { PushPermission } from '../../../src/services/pushGateway';
import { getElement } from '../getElement';

const NOTIFICATION_DURATION_MS = 10 * SECOND_MS;

let notificationTimer: number | undefined;

export function startStatusBarClock(): void {
  const updateClock = (): void => {
    getElement('#clock').textContent = formatClockTime(Date.now());
  };
  updateClock();
  setInterval(updateClock, SECOND_MS);
}

export function showPermissionPrompt(): Promise<PushPermission> {
  const dialog = getElement<HTMLDialogElement>('#permission-prompt');
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () =>
      resolve(dialog.returnValue === 'granted' ? 'granted' : 'denied');
  });
}

function hideNotification(): void {
  getElement('#notification').hidden = true;
}

export function showNotification(
  { title, body }: PushMessage,
  onTap: () => void,
): void {
  getElement('#notification-title').textContent = title;
  getElement('#notification-body').textContent = body;
  getElement('#notification-dismiss').onclick = hideNotification;
  getElement('#notification-open').onclick = () => {
    hideNotification();
    onTap();
  };
  getElement('#notification').hidden = false;

  clearTimeout(notificationTimer);
  notificationTimer = window.setTimeout(
    hideNotification,
    NOTIFICATION_DURATION_MS,
  );
}
