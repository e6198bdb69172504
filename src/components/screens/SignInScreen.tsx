import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AuthLink, EmailField, SubmitButton } from '@/components/auth/AuthControls';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { ProviderButtons } from '@/components/auth/ProviderButtons';
import { FormTextField } from '@/components/ui/FormTextField';
import { createPasswordCredential, signIn } from '@/lib/data/auth';
import { useIsInvited } from '@/lib/hooks/useIsInvited';

const DEFAULT_VALUES = { email: '', password: '' };

export function SignInScreen(): ReactElement {
  const isInvited = useIsInvited();
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: DEFAULT_VALUES });
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ email, password }: typeof DEFAULT_VALUES) =>
      signIn(createPasswordCredential(email, password)),
  });
  const submitForm = handleSubmit((values) => mutate(values));

  return (
    <AuthScreen
      title="Welcome"
      description={
        isInvited
          ? 'You have an invite. Sign in, or create a free account, to open it.'
          : 'Your moments, kept with the people who were there.'
      }
    >
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        requiredMessage="Enter your password."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton label="Sign in" isPending={isPending} error={error} onSubmit={submitForm} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <AuthLink href="/sign-up" label="Create account" />
        <AuthLink href="/reset-password" label="Forgot password" />
      </View>
      <ProviderButtons />
    </AuthScreen>
  );
}
