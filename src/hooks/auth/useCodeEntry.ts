import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { requestSignInCode, verifySignInCode } from '@/api/auth';
import { getErrorMessage, isRejection } from '@/api/errors';
import { useAppScope } from '@/providers/contexts';

import { useCountdown } from './useCountdown';

export const SIGN_IN_CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

interface CodeEntry {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isResending: boolean;
  wasResent: boolean;
  secondsUntilResend: number;
  /** Submits as soon as `text` contains six digits. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useCodeEntry(email: string): CodeEntry {
  const { publicApi, auth } = useAppScope();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  // Autofill can emit several change events before the next render, and each submission costs an attempt.
  const isSubmittingRef = useRef(false);

  const verification = useMutation({
    mutationFn: async (digits: string) =>
      auth.signIn(await verifySignInCode(publicApi, { email, code: digits })),
    onError(error) {
      isSubmittingRef.current = false;
      if (isRejection(error)) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(publicApi, { email }),
    onSuccess: restartCountdown,
  });

  function changeCode(text: string): void {
    if (isSubmittingRef.current) return;
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    resend.reset();
    verification.reset();
    if (digits.length < SIGN_IN_CODE_LENGTH) return;
    isSubmittingRef.current = true;
    verification.mutate(digits);
  }

  function resendCode(): void {
    changeCode('');
    resend.mutate();
  }

  const error = verification.error ?? resend.error;
  return {
    code,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    wasResent: resend.isSuccess,
    secondsUntilResend: remainingSeconds,
    changeCode,
    submitCode: () => changeCode(code),
    resendCode,
  };
}
