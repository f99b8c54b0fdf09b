import {
  ActionIcon,
  Group,
  Text,
  Tooltip,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  IoGridOutline,
  IoHomeOutline,
  IoLogOutOutline,
  IoMoonOutline,
  IoSunnyOutline,
} from 'react-icons/io5';
import { Link, NavLink } from 'react-router';
import { EDITOR_QUERY } from '../../api/session';
import { Overline } from '../../components/overline';
import { SECTIONS, type Section } from '../../sections';
import classes from './shell.module.css';

type Destination = Pick<Section, 'path' | 'title' | 'icon'>;

const SUMMARY_PAGES: Destination[] = [
  { path: '/', title: 'Overview', icon: IoHomeOutline },
  { path: '/coverage', title: 'Coverage', icon: IoGridOutline },
];

function ThemeButton(): ReactNode {
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const label = isDark ? 'Use the light theme' : 'Use the dark theme';
  const Icon = isDark ? IoSunnyOutline : IoMoonOutline;
  return (
    <Tooltip label={label}>
      <ActionIcon aria-label={label} onClick={toggleColorScheme}>
        <Icon size={20} />
      </ActionIcon>
    </Tooltip>
  );
}

export function Navigation({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { data: editor } = useQuery(EDITOR_QUERY);

  function renderLink({ path, title, icon: Icon }: Destination): ReactNode {
    return (
      <NavLink key={path} to={path} className={classes.link} onClick={onNavigate}>
        <Icon size={21} aria-hidden />
        {title}
      </NavLink>
    );
  }

  return (
    <nav className={classes.navigation} aria-label="Studio">
      {SUMMARY_PAGES.map(renderLink)}
      <Overline px={14} mt="lg" mb="xs">
        Library
      </Overline>
      {Object.values(SECTIONS).map(renderLink)}
      <Text size="sm" c="dimmed" truncate px={14} pt="lg" mt="auto" flex="none">
        {editor?.email}
      </Text>
      <Group justify="space-between" gap={0}>
        <Link to="/sign-out" className={classes.link} onClick={onNavigate}>
          <IoLogOutOutline size={21} aria-hidden />
          Sign out
        </Link>
        <ThemeButton />
      </Group>
    </nav>
  );
}
