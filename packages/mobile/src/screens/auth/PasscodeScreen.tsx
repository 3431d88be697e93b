// Takes the emailed passcode, typed, pasted or filled in by the system.

import { PASSCODE_LENGTH, PASSCODE_LIFETIME_MINUTES } from '@spokewatch/shared';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { Notice } from '../../components/base/Notice';
import { PageHeading } from '../../components/base/PageHeading';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { TextField } from '../../components/base/TextField';
import { getUserMessage } from '../../helpers/errorMessages';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePasscodeForm } from '../../hooks/usePasscodeForm';
import type { RootScreenProps } from '../../navigation/types';
import { fontFamily, spacing, typography } from '../../theme/tokens';

export function PasscodeScreen({
  route,
}: RootScreenProps<'Passcode'>): ReactElement {
  const { email } = route.params;
  const isOffline = useIsOffline();
  const { code, isComplete, signIn, resend, changeCode, resendCode } =
    usePasscodeForm(email);

  return (
    <ScrollScreen>
      <PageHeading
        title="Check your email"
        description={`We sent a code to ${email}. It works for ${PASSCODE_LIFETIME_MINUTES} minutes.`}
      />
      <TextField
        label={`${PASSCODE_LENGTH}-digit code`}
        value={code}
        onChangeText={changeCode}
        errorMessage={signIn.error ? getUserMessage(signIn.error) : undefined}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        style={styles.code}
      />
      <Button
        label="Sign in"
        onPress={() => signIn.mutate(code)}
        isLoading={signIn.isPending}
        isDisabled={!isComplete || isOffline}
      />
      <Button
        label="Send a new code"
        variant="plain"
        onPress={resendCode}
        isLoading={resend.isPending}
        isDisabled={isOffline || signIn.isPending}
      />
      {resend.isSuccess && (
        <Notice
          icon={MailCheck}
          tone="accent"
          message="A new code is on its way. Only the newest one works."
        />
      )}
      <ErrorNotice error={resend.error} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamily.semiBold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});
