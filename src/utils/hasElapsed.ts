/** Also true when the device clock was set back by `durationMs` or more. */
export function hasElapsed(startMs: number, durationMs: number): boolean {
  return Math.abs(Date.now() - startMs) >= durationMs;
}
