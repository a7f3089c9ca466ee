import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { formatClockTime } from '@torenwacht/common/time';
import { STORAGE_NAME } from '../../../src/stores/persistence';
import { getElement } from '../getElement';
import {
  DEVICE_CALL_CHANNEL,
  type Dataset,
  type PanelState,
} from '../protocol';
import {
  audibilitySetting,
  permissionSetting,
  type SystemSetting,
} from '../systemSettings';

const DATASET_STORAGE_KEY = 'preview.datasetId';

const appFrame = getElement<HTMLIFrameElement>('#app');
const apiModeSelect = getElement<HTMLSelectElement>('#api-mode');
const colorSchemeSelect = getElement<HTMLSelectElement>('#color-scheme');

function launchApp(): void {
  appFrame.src = '/app';
}

async function reinstallApp(dataset: Dataset): Promise<void> {
  appFrame.src = 'about:blank';
  await createAsyncStorage(STORAGE_NAME).clear();
  permissionSetting.writeValue('undetermined');
  localStorage.setItem(DATASET_STORAGE_KEY, dataset.id);
  // A page gets no storage event for its own writes.
  window.dispatchEvent(new Event('storage'));
  launchApp();
}

function bindSetting(selector: string, setting: SystemSetting<string>): void {
  const select = getElement<HTMLSelectElement>(selector);
  const displayValue = (): void => {
    select.value = setting.readValue();
  };
  displayValue();
  window.addEventListener('storage', displayValue);
  select.onchange = () => {
    setting.writeValue(select.value);
    // On a phone the app resumes when the user leaves the system settings.
    appFrame.contentDocument?.dispatchEvent(new Event('visibilitychange'));
  };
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
  bindSetting('#permission', permissionSetting);
  bindSetting('#audibility', audibilitySetting);
  new BroadcastChannel(DEVICE_CALL_CHANNEL).onmessage = event =>
    listDeviceCall(event.data);

  // The cache and the subscription of another database must not carry over.
  if (localStorage.getItem(DATASET_STORAGE_KEY) === dataset.id) {
    launchApp();
  } else {
    await reinstallApp(dataset);
  }
}

startPanel();
