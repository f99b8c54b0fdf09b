import { Box, type BoxProps } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './components.module.css';

export function Overline(props: BoxProps & { children: ReactNode }): ReactNode {
  return <Box className={classes.overline} {...props} />;
}
