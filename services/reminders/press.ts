import type { NotificationContent, NotificationResponse } from 'expo-notifications';
import { CONFIRM_ACTION, requestIn } from './payload';
import type { NotificationPress } from './types';

/** Android's background task gets the data as JSON text, and listeners get it parsed. */
const dataIn = (content: NotificationContent & { dataString?: string }): NotificationContent['data'] =>
  content.data ?? (JSON.parse(content.dataString ?? '{}') as NotificationContent['data']);

/**
 * A response has no press time, so its id is that of the delivery. It is the same for the task, the
 * listener and a replay at launch, and differs when the same reminder is delivered again.
 */
export const pressIn = ({
  actionIdentifier,
  notification,
}: NotificationResponse): NotificationPress | null => {
  if (actionIdentifier !== CONFIRM_ACTION) return null;
  const { identifier, content } = notification.request;
  const data = dataIn(content);
  const request = requestIn(data);
  if (!request || typeof data?.task !== 'string') return null;
  const id = `${identifier}-${notification.date}`.replace(/[^\w-]/g, '_');
  return { id, taskKey: data.task, requestId: request.id };
};
