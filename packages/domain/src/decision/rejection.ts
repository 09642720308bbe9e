import type { RejectionCode } from '../rows/command-results';

/** A business rule refused the command. `message` is shown to the user. */
export class Rejection extends Error {
  constructor(
    readonly code: RejectionCode,
    message: string,
  ) {
    super(message);
  }
}
