import { DEVICE_CALL_CHANNEL } from '../protocol';

const channel = new BroadcastChannel(DEVICE_CALL_CHANNEL);

/** Lists a call that a browser cannot perform in the control panel. */
export function reportDeviceCall(description: string): void {
  channel.postMessage(description);
}
