/** Keeps a statement far below PostgreSQL's limit of 65,535 parameters. */
const MAX_ROWS_PER_STATEMENT = 1000;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_STATEMENT) {
    batches.push(rows.slice(startIndex, startIndex + MAX_ROWS_PER_STATEMENT));
  }
  return batches;
}
