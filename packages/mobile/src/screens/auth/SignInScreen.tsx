// Asks for the email address to which the passcode is sent. It serves new and returning owners.

import { valibotResolver } from '@hookform/resolvers/valibot';
import { PasscodeRequestSchema } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Logo } from '../../components/auth/Logo';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { FormField } from '../../components/base/FormField';
import { PageHeading } from '../../components/base/PageHeading';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRequestPasscode } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactElement {
  const isOffline = useIsOffline();
  const requestPasscode = useRequestPasscode();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(PasscodeRequestSchema),
    defaultValues: { email: '' },
  });
  const submitEmail = handleSubmit(({ email }) =>
    requestPasscode.mutate(email, {
      onSuccess: () => navigation.navigate('Passcode', { email }),
    })
  );

  return (
    <ScrollScreen>
      <Logo />
      <PageHeading
        title="Always know where your bike is"
        description="Sign in or create an account with your email."
      />
      <FormField
        control={control}
        name="email"
        label="Email"
        invalidMessage="Enter an email address, like name@example.com."
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={requestPasscode.isPending ? undefined : submitEmail}
      />
      <ErrorNotice error={requestPasscode.error} />
      <Button
        label="Send code"
        onPress={submitEmail}
        isLoading={requestPasscode.isPending}
        isDisabled={isOffline}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        No password needed. We'll email you a code.
      </AppText>
    </ScrollScreen>
  );
}
