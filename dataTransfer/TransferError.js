/**
 * A file that cannot be imported or exported. `reason` selects the message that the user sees, and
 * `values` fills its placeholders.
 */
export class TransferError extends Error {
  constructor(reason, values = {}) {
    super(`File transfer failed with reason ${reason} and values ${JSON.stringify(values)}`);
    this.reason = reason;
    this.values = values;
  }
}
