import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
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

function preloadProviders(): void {
  for (const provider of getAppConfig().signInProviders) provider.preload?.();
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
  useEffect(preloadProviders, []);
  const pendingProvider = authorization.isPending ? authorization.variables : null;

  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      {providers.map((provider) => (
        <Button
          key={provider.id}
          variant="secondary"
          label={`Continue with ${PROVIDER_NAMES[provider.id]}`}
          isLoading={provider === pendingProvider}
          // Only one browser session can be open at a time.
          disabled={pendingProvider !== null && provider !== pendingProvider}
          onPress={() => authorization.mutate(provider)}
        />
      ))}
      <ErrorText error={authorization.error} />
    </View>
  );
}
