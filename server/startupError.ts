/** A fault that the person at the terminal can cure, so it is printed without a stack trace. */
export class StartupError extends Error {}

export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}
