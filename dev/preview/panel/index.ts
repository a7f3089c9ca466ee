import { formatClockTime } from '@torenwacht/common/time';
import { STORAGE_NAME } from '../../../src/stores/persistence';
import { getElement } from '../getElement';
import {
  DEVICE_CALL_CHANNEL,
  PERMISSION_STORAGE_KEY,
  readPermission,
  type Dataset,
  type PanelState,
} from '../protocol';

const DATASET_STORAGE_KEY = 'preview.datasetId';

const appFrame = getElement<HTMLIFrameElement>('#app');
const apiModeSelect = getElement<HTMLSelectElement>('#api-mode');
const permissionSelect = getElement<HTMLSelectElement>('#permission');
const colorSchemeSelect = getElement<HTMLSelectElement>('#color-scheme');

function launchApp(): void {
  appFrame.src = '/app';
  permissionSelect.value = readPermission();
}

function reinstallApp(dataset: Dataset): void {
  indexedDB.deleteDatabase(STORAGE_NAME);
  localStorage.removeItem(PERMISSION_STORAGE_KEY);
  localStorage.setItem(DATASET_STORAGE_KEY, dataset.id);
  launchApp();
}

function changePermission(): void {
  localStorage.setItem(PERMISSION_STORAGE_KEY, permissionSelect.value);
  // On a phone the app resumes when the user returns from the system settings.
  appFrame.contentDocument?.dispatchEvent(new Event('visibilitychange'));
}

function listDeviceCall(description: string): void {
  const item = document.createElement('li');
  item.textContent = `${formatClockTime(Date.now())} ${description}`;
  getElement('#device-calls').prepend(item);
}

function describeDataset({ replayFileName }: Dataset): string {
  return replayFileName === null
    ? 'Sample data. These are not real emergency calls.'
    : `Replay of ${replayFileName}, shifted to end now. These are not current emergency calls.`;
}

async function startPanel(): Promise<void> {
  const response = await fetch('/panel/state');
  const { dataset, apiMode }: PanelState = await response.json();

  getElement('#dataset').textContent = describeDataset(dataset);
  getElement('#send-sample').onclick = () =>
    fetch('/panel/samples', { method: 'POST' });
  getElement('#relaunch').onclick = launchApp;
  getElement('#reinstall').onclick = () => reinstallApp(dataset);
  apiModeSelect.value = apiMode;
  apiModeSelect.onchange = () =>
    fetch('/panel/api-mode', { method: 'PUT', body: apiModeSelect.value });
  colorSchemeSelect.onchange = () => {
    appFrame.style.colorScheme = colorSchemeSelect.value;
  };
  permissionSelect.onchange = changePermission;
  window.onstorage = () => {
    permissionSelect.value = readPermission();
  };
  new BroadcastChannel(DEVICE_CALL_CHANNEL).onmessage = event =>
    listDeviceCall(event.data);

  // The cache and the subscription of another database must not carry over.
  if (localStorage.getItem(DATASET_STORAGE_KEY) === dataset.id) {
    launchApp();
  } else {
    reinstallApp(dataset);
  }
}

startPanel();
