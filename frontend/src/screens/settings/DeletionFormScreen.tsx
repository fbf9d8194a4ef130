import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { signInSchema } from '../../components/auth/authForms';
import { AUTH_FAILURE_MESSAGES } from '../../components/auth/useAuthSubmit';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { playErrorHaptic } from '../../components/ui/haptics';
import { Screen } from '../../components/ui/Screen';
import type { ScreenHeaderProps } from '../../components/ui/screen/ScreenHeader';
import { useToast } from '../../components/ui/ToastProvider';
import { useDeleteAccount, useIsDeletionRunning } from '../../data/accountDeletion';
import { useIsOffline } from '../../data/core/useConnection';
import { getAuthFailure } from '../../data/session/auth';
import { LaunchScreen } from '../launch/LaunchScreen';

const deletionFormSchema = z.object({
  confirmation: z.string().refine((text) => text.trim() === 'DELETE', 'Type DELETE in capital letters'),
  password: signInSchema.shape.password,
});

interface DeletionFormScreenProps extends Pick<ScreenHeaderProps, 'title' | 'onBack' | 'headerRight'> {
  submitLabel: string;
  /** The explanation above the fields. */
  children: ReactNode;
}

export function DeletionFormScreen({ submitLabel, children, ...headerProps }: DeletionFormScreenProps): ReactElement {
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const isDeletionRunning = useIsDeletionRunning();
  const deletion = useDeleteAccount(() => showToast({ message: 'Your account was deleted' }));
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(deletionFormSchema),
    defaultValues: { confirmation: '', password: '' },
    mode: 'onTouched',
  });

  if (isDeletionRunning) return <LaunchScreen message="Deleting your account…" />;

  function showFailure(error: Error): void {
    playErrorHaptic();
    const failure = getAuthFailure(error);
    if (failure === 'invalid-credentials') {
      setError('password', { message: "That password isn't right" });
    } else {
      setError('root', { message: AUTH_FAILURE_MESSAGES[failure === 'unknown' ? 'unreachable' : failure] });
    }
  }

  const submitForm = handleSubmit(({ password }) => deletion.mutate(password, { onError: showFailure }));
  const failureMessage = formState.errors.root?.message;
  const footer = (
    <>
      {isOffline && <Banner tone="warning" message="Deleting your account needs a connection." />}
      {failureMessage && !isOffline ? <Banner tone="danger" message={failureMessage} /> : null}
      <Button label={submitLabel} variant="danger" disabled={isOffline} onPress={submitForm} />
    </>
  );

  return (
    <Screen {...headerProps} footer={footer}>
      {children}
      <FormTextField
        control={control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Your password"
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="done"
      />
    </Screen>
  );
}
