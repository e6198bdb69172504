import type { NotificationTopic } from '@/lib/schemas/user';

/** Never holds the text of a note, comment or message, or the name of a fixation. */
export interface PushPayload {
  /** Identifies the event. It is the same when a trigger is retried. */
  id: string;
  topic: NotificationTopic;
  title: string;
  body: string;
  /** The app route that the notification opens, such as `/moments/<id>`. */
  link: string;
}

/**
 * Push notifications. The app calls `register` and the functions call `notify`. An adapter must
 * pass `tests/contracts/pushService.contract.ts`.
 */
export interface PushService {
  /** Registers this device for the signed-in user, and resolves to the function that undoes it. */
  register(): Promise<() => Promise<void>>;
  /** Sends to every registered device of `userId`. A rejection makes the server retry. */
  notify(userId: string, payload: PushPayload): Promise<void>;
}
