/** Falls back to `code`, since a failed connection can have an empty message. */
export function getErrorMessage(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code || String(error);
}
