import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AuthLink, EmailField, SubmitButton } from '@/components/auth/AuthControls';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Banner } from '@/components/ui/Banner';
import { requestPasswordReset } from '@/lib/data/auth';
import { MailIcon } from '@/theme/icons';

export function ResetPasswordScreen(): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: requestPasswordReset });
  const submitForm = handleSubmit(({ email }) => mutate(email));

  return (
    <AuthScreen
      title="Reset your password"
      description="We will send you a link to choose a new one."
    >
      <EmailField control={control} name="email" onSubmitEditing={submitForm} />
      {isSuccess && (
        <Banner
          icon={MailIcon}
          color="green"
          message="If that email has an account, a link is on its way. Check your spam folder too."
        />
      )}
      <SubmitButton
        label="Send reset link"
        isPending={isPending}
        error={error}
        onSubmit={submitForm}
      />
      <View className="items-center">
        <AuthLink href="/sign-in" label="Back to sign in" />
      </View>
    </AuthScreen>
  );
}
