import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { SubmitButton } from '@/components/auth/AuthControls';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { DisplayNameField, ReferralCodeField } from '@/components/auth/ProfileFields';
import { Button } from '@/components/ui/Button';
import { PendingState } from '@/components/ui/States';
import { signOutOfFirebase } from '@/lib/data/auth';
import { callOperation } from '@/lib/data/operations';
import { getDeviceTimeZone } from '@/lib/device/locale';
import { describeError, getErrorCode } from '@/lib/domain/errors';
import { useAction } from '@/lib/hooks/useAction';
import { useSyncError } from '@/lib/hooks/useSyncError';
import { signUpProfileSchema, type SignUpProfile } from '@/lib/schemas/signUp';
import { retrySync } from '@/lib/stores/connectionStore';
import { useJournalStore } from '@/lib/stores/journalStore';
import { useSessionStore } from '@/lib/stores/sessionStore';

async function completeSignUp(profile: SignUpProfile): Promise<void> {
  await callOperation('completeSignUp', { ...profile, timeZone: getDeviceTimeZone() });
  useSessionStore.setState({ pendingSignUp: null, referralCode: '' });
  // A listener that misses the new document would leave this screen open, so they all restart.
  retrySync();
}

/** `isConfirmed` is true when the user has already submitted these values on the sign-up form. */
function readStoredProfile(): { profile: SignUpProfile; isConfirmed: boolean } {
  const { login, pendingSignUp, referralCode } = useSessionStore.getState();
  const confirmedName =
    pendingSignUp?.email === login?.email ? pendingSignUp?.displayName : undefined;
  return {
    profile: { displayName: confirmedName ?? login?.displayName ?? '', referralCode },
    isConfirmed: confirmedName !== undefined,
  };
}

function AccountLoadingState(): ReactElement {
  const error = useSyncError();
  return (
    <View role="main" className="flex-1 items-center justify-center bg-page">
      <PendingState error={error} retry={retrySync} />
      {error !== null && <Button variant="ghost" label="Sign out" onPress={signOutOfFirebase} />}
    </View>
  );
}

function ProfileForm(): ReactElement {
  const [{ profile, isConfirmed }] = useState(readStoredProfile);
  const { control, handleSubmit, setValue } = useForm<SignUpProfile>({
    resolver: zodResolver(signUpProfileSchema),
    defaultValues: profile,
  });
  const { run, isPending, error, input } = useAction(completeSignUp, { hasInlineError: true });
  const submitForm = handleSubmit((values) => run(values));

  const submitStoredProfile = useEffectEvent(() => {
    if (isConfirmed) run(profile);
  });
  useEffect(() => submitStoredProfile(), []);

  function skipReferralCode(): void {
    setValue('referralCode', '');
    void submitForm();
  }

  const isAutomaticAttempt = isConfirmed && (input === undefined || input === profile);
  if (isAutomaticAttempt && !error) return <AccountLoadingState />;
  const isReferralError = getErrorCode(error).startsWith('referral');
  return (
    <AuthScreen
      title="One last step"
      description="This is the name that the people you invite will see."
    >
      <DisplayNameField control={control} name="displayName" />
      <ReferralCodeField
        control={control}
        name="referralCode"
        error={isReferralError ? describeError(error) : undefined}
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Create account"
        isPending={isPending}
        error={isReferralError ? null : error}
        onSubmit={submitForm}
      />
      {isReferralError && (
        <Button variant="secondary" label="Skip the code" onPress={skipReferralCode} />
      )}
      <Button variant="ghost" label="Sign out" onPress={signOutOfFirebase} />
    </AuthScreen>
  );
}

/** Shown between sign-in and the arrival of the user's document. It creates a missing one. */
export function CompleteSignUpScreen(): ReactElement {
  const isSignUpIncomplete = useJournalStore((state) => state.isSignUpIncomplete);
  return isSignUpIncomplete ? <ProfileForm /> : <AccountLoadingState />;
}
