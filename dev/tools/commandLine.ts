export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/**
 * Calls `runCommand` with the arguments of the process. An error sets the exit code to 1 and is printed as its
 * message, or in full if it has a `cause`.
 */
export async function runCommandLine(runCommand: (args: string[]) => void | Promise<void>): Promise<void> {
  try {
    await runCommand(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof Error && error.cause ? error : getErrorMessage(error));
    process.exitCode = 1;
  }
}
