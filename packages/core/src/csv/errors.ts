/** A file that cannot be imported at all. The message names the cause and the fix. */
export class CsvError extends Error {
  constructor(
    message: string,
    readonly kind: 'unreadable' | 'too_large' = 'unreadable',
  ) {
    super(message);
  }
}

/** Why a cell cannot be read, which skips its row. */
export class CellProblem {
  constructor(readonly reason: string) {}
}

/** A cell's text as a message shows it. */
export function quoted(text: string) {
  const shown = [...text.slice(0, 82)];
  return `“${shown.length > 40 ? `${shown.slice(0, 40).join('')}…` : text}”`;
}
