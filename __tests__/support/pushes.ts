import type { Incident } from '@torenwacht/common/incident';
import type { PushMessage } from '@torenwacht/common/pushData';
import { runAction } from './appLifecycle';
import { fakes } from './fakes';

/** Without `incident`, this is the push of a test alarm. */
function buildPushMessage(incident?: Incident): PushMessage {
  return {
    notificationId: incident?.id ?? 'test-alarm',
    threadId: incident?.eventId ?? 'test-alarm',
    title: incident?.readableText ?? 'Proefalarm',
    body: incident?.place ?? '',
    tone: 'station',
    incident,
  };
}

export async function receivePush(incident?: Incident) {
  await runAction(() =>
    fakes.pushGateway.emitMessage(buildPushMessage(incident)),
  );
}

export async function tapPush(incident?: Incident) {
  await runAction(() => fakes.pushGateway.emitOpen(buildPushMessage(incident)));
}
