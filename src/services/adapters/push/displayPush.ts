import notifee, {
  AndroidGroupAlertBehavior,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import type { PushData, PushMessage } from '@torenwacht/common/pushData';
import { escape } from 'html-escaper';
import { lightTheme } from '../../../theme/colors';
import { getChannelId } from './channelId';
import { createToneChannels } from './notificationChannels';
import { parsePushMessage } from './parsePushMessage';

const ICON_RESOURCE_NAME = 'ic_notification';

/** Notifee parses a notification's texts as HTML. */
function formatAsHtml(text: string): string {
  return escape(text).replace(/\n/g, '<br>');
}

function buildNotification(message: PushMessage, data: PushData): Notification {
  const body = formatAsHtml(message.body);
  return {
    id: message.notificationId,
    title: formatAsHtml(message.title),
    body,
    data,
    android: {
      channelId: getChannelId(message.tone),
      groupId: message.threadId,
      smallIcon: ICON_RESOURCE_NAME,
      color: lightTheme.colors.accent,
      visibility: AndroidVisibility.PUBLIC,
      showTimestamp: true,
      timestamp: message.incident
        ? Date.parse(message.incident.dispatchedAt)
        : Date.now(),
      // Android runs the task again when the process dies before it ends.
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      // Notifee rejects this style with an empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}

/** Android stacks the notifications of a group only under a summary. */
function buildGroupSummary(
  notification: Notification,
  threadId: string,
): Notification {
  return {
    ...notification,
    id: `summary-${threadId}`,
    android: {
      ...notification.android,
      groupSummary: true,
      groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    },
  };
}

/** The Android headless task. Native code has already dropped repeated ids. */
export async function displayPush(data: PushData): Promise<void> {
  const message = parsePushMessage(data);
  if (!message) {
    console.warn('Ignored a push whose data does not match pushDataSchema');
    return;
  }

  await createToneChannels();
  const notification = buildNotification(message, data);
  await notifee.displayNotification(notification);

  const isFollowUp = message.threadId !== message.notificationId;
  if (isFollowUp) {
    await notifee.displayNotification(
      buildGroupSummary(notification, message.threadId),
    );
  }
}
