const PAGE_SIZE = 200;

/** Keyset pagination. `readPage` returns up to `pageSize` rows whose key follows `lastKey`, in key order. */
export async function* iteratePages<Row extends { key: string }>(
  readPage: (lastKey: string, pageSize: number) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let lastKey: string | undefined = '';
  while (lastKey !== undefined) {
    const page: Row[] = await readPage(lastKey, PAGE_SIZE);
    if (page.length > 0) yield page;
    lastKey = page[PAGE_SIZE - 1]?.key;
  }
}
