import type { AlarmAudibility } from '../../src/services/notificationSettings';
import type { PushPermission } from '../../src/services/pushGateway';

/** A setting of the simulated phone, shared by the app and the control panel. */
export interface SystemSetting<Value extends string> {
  readValue(): Value;
  writeValue(value: Value): void;
}

function createSetting<Value extends string>(
  storageKey: string,
  defaultValue: Value,
): SystemSetting<Value> {
  return {
    readValue: () =>
      (localStorage.getItem(storageKey) ?? defaultValue) as Value,
    writeValue: value => localStorage.setItem(storageKey, value),
  };
}

export const AUDIBILITY_STORAGE_KEY = 'preview.audibility';

export const permissionSetting = createSetting<PushPermission>(
  'preview.permission',
  'undetermined',
);

export const audibilitySetting = createSetting<AlarmAudibility>(
  AUDIBILITY_STORAGE_KEY,
  'bypassesDoNotDisturb',
);
