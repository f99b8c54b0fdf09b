import type { ReactNode } from 'react';
import { Emphasis } from '../ui/text';

/** Goes inside a serif `Text`, and sets the last word of `name` in italics after `separator`. */
export function ArchetypeName({ name, separator = ' ' }: { name: string; separator?: string }): ReactNode {
  const lastSpaceIndex = name.lastIndexOf(' ');
  return (
    <>
      {lastSpaceIndex > 0 && name.slice(0, lastSpaceIndex) + separator}
      <Emphasis>{name.slice(lastSpaceIndex + 1)}</Emphasis>
    </>
  );
}
