/** Reports a failure as one message, without a stack trace, and exits with status 1. */
export async function runScript(script: () => Promise<void>): Promise<void> {
  try {
    await script();
  } catch (error) {
    // Drizzle wraps the database's message in one that repeats the statement and its parameters.
    const { message } = ((error as Error).cause ?? error) as Error;
    console.error(message);
    process.exit(1);
  }
}
