import { PASSCODE_LENGTH } from '@spokewatch/shared';
import { useState } from 'react';
import { useRequestPasscode, useSignIn } from './useSession';

interface PasscodeForm {
  code: string;
  isComplete: boolean;
  signIn: ReturnType<typeof useSignIn>;
  resend: ReturnType<typeof useRequestPasscode>;
  /** Keeps the digits of `text`, and signs in as soon as the code is complete. */
  changeCode(text: string): void;
  resendCode(): void;
}

export function usePasscodeForm(email: string): PasscodeForm {
  const [code, setCode] = useState('');
  const signIn = useSignIn(email);
  const resend = useRequestPasscode();

  return {
    code,
    isComplete: code.length === PASSCODE_LENGTH,
    signIn,
    resend,
    changeCode(text) {
      if (signIn.isPending) {
        return;
      }
      const digits = text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
      setCode(digits);
      if (digits.length < PASSCODE_LENGTH) {
        signIn.reset();
      } else if (digits !== code) {
        signIn.mutate(digits);
      }
    },
    resendCode() {
      setCode('');
      signIn.reset();
      resend.mutate(email);
    },
  };
}
