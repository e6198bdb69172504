import type { NotificationTopic } from '@/lib/schemas/user';

/** Never holds the text of a note, comment or message, or the name of a fixation. */
export interface PushPayload {
  /** Identifies the event. It is the same when a trigger is retried. */
  id: string;
  topic: NotificationTopic;
  /** The user whom `title` or `body` names. Null when the notification names nobody. */
  senderId: string | null;
  title: string;
  body: string;
  /** The app route that the notification opens, such as `/moments/<id>`. */
  link: string;
}

/**
 * Push notifications. The app calls `register` and `unregister`, and the functions call the rest.
 * An adapter must pass `tests/contracts/pushService.contract.ts`.
 */
export interface PushService {
  /** Registers this device for the signed-in user, replacing any other user's registration. */
  register(): Promise<void>;
  /** Ends this device's registration, if it has one. It must work signed out and after a restart. */
  unregister(): Promise<void>;
  /**
   * Sends to every registered device of `userId`. A rejection makes a trigger retry for up to a
   * day, so a permanent failure, such as an expired device token, must resolve.
   */
  notify(userId: string, payload: PushPayload): Promise<void>;
  /** Deletes the registrations of `userId` and stored notifications to or from them. Idempotent. */
  removeUserData(userId: string): Promise<void>;
}
