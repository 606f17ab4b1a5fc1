/** Transactions that lock rows in one order cannot deadlock. */
export function inLockOrder<Row>(rows: Iterable<Row>, keyOf: (row: Row) => string): Row[] {
  return [...rows]
    .map((row) => ({ row, key: keyOf(row) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ row }) => row);
}
