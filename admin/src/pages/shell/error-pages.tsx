import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DocumentTitle } from '../../components/page-header';
import { StateMessage } from '../../components/state-message';

export function NotFoundPage(): ReactNode {
  return (
    <StateMessage title="Nothing here" message="This page doesn’t exist, or what it showed has been deleted.">
      <DocumentTitle title="Not found" />
      <Button component={Link} to="/">
        Go to the overview
      </Button>
    </StateMessage>
  );
}

export function CrashPage(): ReactNode {
  return (
    <StateMessage
      title="Something went wrong"
      message="This page stopped working. Everything you saved is safe."
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </StateMessage>
  );
}
