import { ActionIcon, Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoMenuOutline } from 'react-icons/io5';
import { Outlet, ScrollRestoration } from 'react-router';
import { Navigation } from './navigation';
import classes from './shell.module.css';

const WORDMARK = (
  <span className={classes.wordmark}>
    Tonelle <em>Studio</em>
  </span>
);

/** The navigation around every page: a sidebar, or a drawer on narrow screens. */
export function Shell(): ReactNode {
  const [isDrawerOpen, drawer] = useDisclosure();

  return (
    <div className={classes.shell}>
      <header className={classes.sidebar}>
        {WORDMARK}
        <Navigation />
        <ActionIcon hiddenFrom="md" variant="default" aria-label="Open the menu" onClick={drawer.open}>
          <IoMenuOutline size={22} />
        </ActionIcon>
      </header>
      <Drawer
        opened={isDrawerOpen}
        onClose={drawer.close}
        size={280}
        title={WORDMARK}
        closeButtonProps={{ 'aria-label': 'Close the menu' }}
      >
        <Navigation onNavigate={drawer.close} />
      </Drawer>
      <main className={classes.main}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
