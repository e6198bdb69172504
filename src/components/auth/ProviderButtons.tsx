import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { requestProviderCredential, signIn, type Credential } from '@/lib/data/auth';
import { getAppConfig } from '@/lib/services/appConfig';
import type { ProviderId, SignInProvider } from '@/lib/services/SignInProvider';

const PROVIDER_NAMES: Record<ProviderId, string> = { 'google.com': 'Google', 'apple.com': 'Apple' };

interface ProviderButtonsProps {
  /** Defaults to every configured provider. */
  providerIds?: string[];
  onCredential?(credential: Credential): Promise<void>;
}

export function ProviderButtons({
  providerIds,
  onCredential = signIn,
}: ProviderButtonsProps): ReactElement | null {
  const providers = getAppConfig().signInProviders.filter(
    ({ id }) => providerIds?.includes(id) ?? true,
  );
  const authorization = useMutation({
    mutationFn: async (provider: SignInProvider) => {
      const credential = await requestProviderCredential(provider);
      if (credential) await onCredential(credential);
    },
  });

  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      {providers.map((provider) => (
        <Button
          key={provider.id}
          variant="secondary"
          label={`Continue with ${PROVIDER_NAMES[provider.id]}`}
          isLoading={authorization.isPending && authorization.variables === provider}
          onPress={() => authorization.mutate(provider)}
        />
      ))}
      <ErrorText error={authorization.error} />
    </View>
  );
}
