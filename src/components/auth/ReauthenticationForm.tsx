import { useState, type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { createPasswordCredential, reauthenticate, type Credential } from '@/lib/data/auth';
import { describeErrorCode } from '@/lib/domain/errors';
import { useAction } from '@/lib/hooks/useAction';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { SubmitButton } from './AuthControls';
import { ProviderButtons } from './ProviderButtons';

/** Asks for a fresh sign-in, by the methods that the account has. */
export function ReauthenticationForm({ onSuccess }: { onSuccess(): void }): ReactElement {
  const login = useSessionStore((state) => state.login);
  const [password, setPassword] = useState('');
  const verifyCredential = (credential: Credential): Promise<void> =>
    reauthenticate(credential).then(onSuccess);
  const { run, isPending, error } = useAction(
    () => verifyCredential(createPasswordCredential(login?.email ?? '', password)),
    { hasInlineError: true },
  );

  return (
    <>
      <Text tone="secondary">
        {describeErrorCode('recent-sign-in-required')} Nothing is deleted until you confirm on the
        next step.
      </Text>
      {login?.providerIds.includes('password') && (
        <>
          <TextField
            label="Password"
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={() => run()}
          />
          <SubmitButton label="Continue" isPending={isPending} error={error} onSubmit={run} />
        </>
      )}
      <ProviderButtons providerIds={login?.providerIds ?? []} onCredential={verifyCredential} />
    </>
  );
}
