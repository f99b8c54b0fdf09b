import { ColorInput, type ColorInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** Restores the "#" that people leave out of a typed or pasted color. */
function normalizeHex(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/^(?=[0-9A-F]{6}$)/, '#');
}

export function ColorField({ onChange, ...props }: ColorInputProps): ReactNode {
  return (
    <ColorInput
      format="hex"
      placeholder="#B79B6E"
      fixOnBlur={false}
      eyeDropperButtonProps={{ 'aria-label': 'Pick a color from the screen' }}
      onChange={(text) => onChange?.(normalizeHex(text))}
      {...props}
    />
  );
}
