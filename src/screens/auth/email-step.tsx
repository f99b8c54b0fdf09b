import { emailSchema } from '@tonelle/engine/schemas/primitives';
import { useState, type ReactNode } from 'react';
import { SilkBackdrop } from '../../components/silk-backdrop';
import { StepHeading } from '../../components/step-heading';
import { Button } from '../../components/ui/button';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { Emphasis } from '../../components/ui/text';
import { TextField } from '../../components/ui/text-field';
import { useSignIn } from '../../state/sign-in';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { requestCode } = useSignIn();
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);

  async function sendCode(): Promise<void> {
    if (isSending) return;
    const { data: email } = emailSchema.safeParse(text);
    if (email === undefined) {
      setError('Enter an email address like name@example.com.');
      return;
    }
    setIsSending(true);
    const errorMessage = await requestCode(email);
    setIsSending(false);
    if (errorMessage === null) onCodeSent(email);
    else setError(errorMessage);
  }

  return (
    <Screen
      backdrop={<SilkBackdrop />}
      header={<NavigationHeader />}
      footer={<Button label="Send code" isLoading={isSending} onPress={() => void sendCode()} />}
    >
      <StepHeading
        overline="Sign in or join"
        title={
          <>
            What’s your <Emphasis>email</Emphasis>?
          </>
        }
        message="We’ll send you a six-digit code. There is no password to remember."
      />
      <TextField
        label="Email address"
        placeholder="name@example.com"
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={() => void sendCode()}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
      />
    </Screen>
  );
}
