import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@tonelle/engine/schemas/api';
import { emailSchema } from '@tonelle/engine/schemas/primitives';
import { useState, type ReactNode } from 'react';
import { IoMailOutline } from 'react-icons/io5';
import { describeError } from '../../api/request';
import { EDITOR_QUERY, requestSignInCode, signIn } from '../../api/session';
import { showError, showSuccess } from '../../components/toasts';

function EmailStep({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent: (email: string) => void;
}): ReactNode {
  const form = useForm({
    initialValues: { email: initialEmail },
    validate: {
      email: (email) =>
        emailSchema.safeParse(email).success ? null : 'Enter an email address such as name@example.com',
    },
  });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_result, email) => onSent(email),
    onError: (error) => form.setFieldError('email', describeError(error)),
  });

  return (
    <form noValidate onSubmit={form.onSubmit(({ email }) => codeRequest.mutate(emailSchema.parse(email)))}>
      <Stack>
        <TextInput
          label="Email"
          type="email"
          autoComplete="email"
          autoFocus
          {...form.getInputProps('email')}
        />
        <Button
          type="submit"
          size="lg"
          loading={codeRequest.isPending}
          leftSection={<IoMailOutline size={19} aria-hidden />}
        >
          Email me a code
        </Button>
      </Stack>
    </form>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm({
    initialValues: { code: '' },
    validate: {
      code: (code) =>
        normalizeSignInCode(code).length === SIGN_IN_CODE_LENGTH
          ? null
          : `Enter all ${SIGN_IN_CODE_LENGTH} digits`,
    },
  });
  const verification = useMutation({
    mutationFn: (code: string) => signIn(email, normalizeSignInCode(code)),
    onSuccess: (editor) => {
      queryClient.setQueryData(EDITOR_QUERY.queryKey, editor);
      void queryClient.refetchQueries({
        type: 'active',
        predicate: (query) => query.state.status === 'error',
      });
    },
    onError: (error) => form.setFieldError('code', describeError(error)),
  });
  const resend = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: () => showSuccess('A new code is on its way.'),
    onError: showError,
  });

  return (
    <form noValidate onSubmit={form.onSubmit(({ code }) => verification.mutate(code))}>
      <Stack>
        <TextInput
          label="Sign-in code"
          description={`We sent it to ${email}.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          styles={{
            input: { height: 56, fontSize: 24, fontWeight: 600, letterSpacing: 10, textAlign: 'center' },
          }}
          {...form.getInputProps('code')}
        />
        <Button type="submit" size="lg" loading={verification.isPending}>
          Sign in
        </Button>
        <Group justify="space-between" gap={0}>
          <Button variant="subtle" onClick={onBack}>
            Change email
          </Button>
          <Button variant="subtle" loading={resend.isPending} onClick={() => resend.mutate(email)}>
            Send a new code
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

export function SignInForm({ initialEmail = '' }: { initialEmail?: string }): ReactNode {
  const [{ email, isCodeSent }, setState] = useState({ email: initialEmail, isCodeSent: false });

  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setState({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onSent={(sentEmail) => setState({ email: sentEmail, isCodeSent: true })}
    />
  );
}
