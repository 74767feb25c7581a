export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Runs a command's work. A failure ends it with the reason alone, not a stack trace. */
export const runCommand = (work: () => Promise<void>): void => {
  work().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exit(1);
  });
};
