import { useState, type ReactNode } from 'react';
import { AlwaysDark } from '../../components/ui/theme';
import { useSession } from '../../state/session';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState(useSession().email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(sentEmail: string): void {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  return (
    <AlwaysDark>
      {isCodeSent ? (
        <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </AlwaysDark>
  );
}
