import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AuthLink, EmailField, SubmitButton } from '@/components/auth/AuthControls';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { DisplayNameField, ReferralCodeField } from '@/components/auth/ProfileFields';
import { ProviderButtons } from '@/components/auth/ProviderButtons';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { createLogin, normalizeEmail } from '@/lib/data/auth';
import { useIsInvited } from '@/lib/hooks/useIsInvited';
import { useRouteParams } from '@/lib/hooks/useRouteParams';
import { LIMITS } from '@/lib/schemas/limits';
import { signUpSchema, type SignUp } from '@/lib/schemas/signUp';
import { useSessionStore } from '@/lib/stores/sessionStore';

/** Creates the login. `CompleteSignUpScreen` then creates the account from the stored form. */
function startSignUp({ email, password, displayName }: SignUp): Promise<void> {
  useSessionStore.setState({ pendingSignUp: { email: normalizeEmail(email), displayName } });
  return createLogin(email, password);
}

export function SignUpScreen(): ReactElement {
  const { referral } = useRouteParams();
  const isInvited = useIsInvited();
  const { control, handleSubmit, setFocus } = useForm<SignUp>({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      referralCode: referral ?? useSessionStore.getState().referralCode,
    },
  });
  const { mutate, isPending, error } = useMutation({ mutationFn: startSignUp });
  const submitForm = handleSubmit((values) => mutate(values));

  // Stored as it is typed, so that it also reaches a sign-up through Google or Apple.
  const referralCode = useWatch({ control, name: 'referralCode' });
  useEffect(() => {
    useSessionStore.setState({ referralCode });
  }, [referralCode]);

  return (
    <AuthScreen
      title="Join Heartwood"
      description={
        isInvited
          ? 'Your invite opens as soon as you have an account.'
          : 'Everything stays private until you invite someone.'
      }
    >
      <DisplayNameField
        control={control}
        name="displayName"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        placeholder={`${LIMITS.passwordMinLength} characters or more`}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <ReferralCodeField control={control} name="referralCode" onSubmitEditing={submitForm} />
      <SubmitButton
        label="Create account"
        isPending={isPending}
        error={error}
        onSubmit={submitForm}
      />
      <View className="flex-row flex-wrap items-center justify-center gap-x-2">
        <Text tone="secondary">Have an account?</Text>
        <AuthLink href="/sign-in" label="Sign in" />
      </View>
      <ProviderButtons />
    </AuthScreen>
  );
}
