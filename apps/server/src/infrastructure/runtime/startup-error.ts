/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Runs an entry point's `main`, and exits with status 1 on a `StartupError`. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
