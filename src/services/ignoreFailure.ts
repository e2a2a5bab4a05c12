/** Runs an operation whose failure needs no response, such as a sound that does not play. */
export async function ignoreFailure(operation: () => Promise<unknown>): Promise<void> {
  try {
    await operation();
  } catch {
    // Covers a synchronous throw as well as a rejection.
  }
}
