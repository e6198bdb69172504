import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { OperationInput, OperationName, OperationResult } from '@/lib/domain/operations';
import type { MediaStore } from '@/lib/services/MediaStore';
import type { PushService } from '@/lib/services/PushService';

/** The server side of each vendor adapter. A feature whose service is missing is turned off. */
export interface ServerServices {
  /** On the server, `remove` deletes any file. */
  mediaStore?: Pick<MediaStore, 'remove'>;
  pushService?: Pick<PushService, 'notify' | 'removeUserData'>;
}

export interface ServerContext extends ServerServices {
  firestore: Firestore;
  auth: Auth;
}

export interface Caller {
  userId: string;
  /** When the caller last presented credentials, in epoch milliseconds. */
  authenticatedAt: number;
}

export type OperationHandler<Name extends OperationName> = (
  context: ServerContext,
  caller: Caller,
  input: OperationInput<Name>,
) => Promise<OperationResult<Name>>;
