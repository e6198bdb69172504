import { httpsCallable } from 'firebase/functions';
import {
  CALLABLE_NAME,
  type OperationInput,
  type OperationName,
  type OperationResult,
} from '@/lib/domain/operations';
import { getFirebaseClient, type FirebaseClient } from './firebaseClient';
import { withTimeout } from './timeouts';

export async function callOperation<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
  client: FirebaseClient = getFirebaseClient(),
): Promise<OperationResult<Name>> {
  const callFunction = httpsCallable<unknown, OperationResult<Name>>(
    client.functions,
    CALLABLE_NAME,
  );
  return (await withTimeout(callFunction({ operation, input }))).data;
}
