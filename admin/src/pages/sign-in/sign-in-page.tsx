import { Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Overline } from '../../components/overline';
import { DocumentTitle } from '../../components/page-header';
import { SignInForm } from './sign-in-form';
import classes from './sign-in.module.css';

export function SignInPage(): ReactNode {
  return (
    <main className={classes.page}>
      <DocumentTitle title="Sign in" />
      <div className={classes.hero}>
        <Overline c="var(--dark-accent)" fz="sm" lts={6}>
          Tonelle
        </Overline>
        <p className={classes.slogan}>
          Share what <em>you</em> know about every face.
        </p>
      </div>
      <div className={classes.panel}>
        <Overline>Tonelle Studio</Overline>
        <Title>Welcome back</Title>
        <Text c="dimmed" mt="xs" mb="lg">
          Sign in with your editor email. There’s no password to remember.
        </Text>
        <SignInForm />
      </div>
    </main>
  );
}
