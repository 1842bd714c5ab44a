/** Runs a command, and reports a failure as one message with exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  // A reader such as `head` closes the pipe once it has enough lines.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
