import { SIGN_IN_CODE_LENGTH } from '@tonelle/engine/schemas/api';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SilkBackdrop } from '../../components/silk-backdrop';
import { StepHeading } from '../../components/step-heading';
import { Button } from '../../components/ui/button';
import { ErrorText } from '../../components/ui/error-text';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { Emphasis, Text } from '../../components/ui/text';
import { useHardwareBack } from '../../components/ui/use-hardware-back';
import { SPACE } from '../../constants/tokens';
import { useSignIn } from '../../state/sign-in';
import { CodeInput } from './code-input';

const RESEND_DELAY_SECONDS = 30;

/** Counts down on the wall clock, since timers pause while the member is in their mail app. */
function useResendCountdown(): { remainingSeconds: number; restartCountdown: () => void } {
  const [sentAtMs, setSentAtMs] = useState(() => Date.now());
  const [nowMs, setNowMs] = useState(sentAtMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - sentAtMs) / 1000));
  return {
    remainingSeconds: Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds),
    restartCountdown: () => setSentAtMs(Date.now()),
  };
}

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { requestCode, verifyCode } = useSignIn();
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [pendingAction, setPendingAction] = useState<'verify' | 'resend' | null>(null);
  const [isResent, setIsResent] = useState(false);
  useHardwareBack(onBack);

  async function submitCode(fullCode: string): Promise<void> {
    setPendingAction('verify');
    const errorMessage = await verifyCode(email, fullCode);
    setPendingAction(null);
    setError(errorMessage);
  }

  function handleCodeChange(nextCode: string): void {
    if (pendingAction !== null) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && code.length < SIGN_IN_CODE_LENGTH)
      void submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    setPendingAction('resend');
    const errorMessage = await requestCode(email);
    setPendingAction(null);
    setError(errorMessage);
    if (errorMessage !== null) return;
    setCode('');
    setIsResent(true);
    restartCountdown();
  }

  return (
    <Screen
      backdrop={<SilkBackdrop />}
      header={<NavigationHeader onLeadingPress={onBack} />}
      footer={
        <Button
          label="Continue"
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={pendingAction === 'verify'}
          onPress={() => void submitCode(code)}
        />
      }
    >
      <StepHeading
        overline="Check your inbox"
        title={
          <>
            Enter your <Emphasis>code</Emphasis>
          </>
        }
        message={`We sent ${isResent ? 'a new code' : 'it'} to ${email}. It works for 10 minutes.`}
      />
      <CodeInput code={code} hasError={error !== null} onChange={handleCodeChange} />
      {error !== null && <ErrorText message={error} />}
      {remainingSeconds > 0 ? (
        <Text color="secondaryText" align="center" style={styles.countdown}>
          You can ask for a new code in {remainingSeconds}&nbsp;s
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="text"
          isLoading={pendingAction === 'resend'}
          onPress={() => void resendCode()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACE.md, fontVariant: ['tabular-nums'] } });
