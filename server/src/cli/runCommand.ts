import { getErrorMessage } from '../errorMessage';

/** Runs an entry point. A failure prints one line and exits with code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exit(1);
  });
}
