import { Center, Pagination } from '@mantine/core';
import type { ReactNode } from 'react';

interface PagerProps {
  /** Starts at 1. */
  page: number;
  pageCount: number;
  onChange: (page: number) => void;
}

export function Pager({ page, pageCount, onChange }: PagerProps): ReactNode {
  if (pageCount <= 1) return null;
  return (
    <Center mt="lg">
      <Pagination
        value={page}
        total={pageCount}
        onChange={onChange}
        getItemProps={(pageNumber) => ({ 'aria-label': `Page ${pageNumber}` })}
        getControlProps={(control) => ({ 'aria-label': `Go to the ${control} page` })}
      />
    </Center>
  );
}
