import { Box, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAlertCircle, IoCheckmarkCircle, IoInformationCircle } from 'react-icons/io5';
import classes from './components.module.css';

const TONE_ICONS = {
  brand: IoInformationCircle,
  success: IoCheckmarkCircle,
  warning: IoAlertCircle,
  danger: IoAlertCircle,
};

interface ToneProps {
  tone: keyof typeof TONE_ICONS;
  children: ReactNode;
}

function getToneVariables(tone: ToneProps['tone']): Record<string, string> {
  return { '--tone': `var(--${tone})`, '--tone-tint': `var(--${tone}-tint)` };
}

export function Tag({ tone, children }: ToneProps): ReactNode {
  return (
    <Box component="span" className={classes.tag} style={getToneVariables(tone)}>
      {children}
    </Box>
  );
}

export function StatusTag({ isPublished }: { isPublished: boolean }): ReactNode {
  return isPublished ? <Tag tone="success">Published</Tag> : <Tag tone="brand">Draft</Tag>;
}

export function Notice({ tone, children }: ToneProps): ReactNode {
  const Icon = TONE_ICONS[tone];
  const role = tone === 'warning' || tone === 'danger' ? 'alert' : 'status';
  return (
    <Box role={role} className={classes.notice} style={getToneVariables(tone)}>
      <Icon size={21} aria-hidden />
      <Stack gap="xs" miw={0}>
        {children}
      </Stack>
    </Box>
  );
}
