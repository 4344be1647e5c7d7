/** Returns the first row of a statement that always yields one, such as a plain INSERT. */
export function requireFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected at least one row, received none');
  return row;
}
