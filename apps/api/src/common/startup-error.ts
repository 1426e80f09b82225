/** A fault in the set-up that whoever runs the API can mend. It is shown as one line, without a stack. */
export class StartupError extends Error {
  static from(problem: string, cause: unknown): StartupError {
    // A connection refused on every address of a host has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    return new StartupError(`${problem}: ${message || code}`, { cause });
  }
}
