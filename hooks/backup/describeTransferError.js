import { TransferError } from "../../dataTransfer/TransferError";

/** Returns the message for `error`. `fallbackReason` applies to a failure of the device. */
export function describeTransferError(error, { t, fallbackReason }) {
  if (!(error instanceof TransferError)) return t(`backup:errors.${fallbackReason}`);
  const { reason, values } = error;
  const collection = values.collectionName && t(`backup:collections.${values.collectionName}`);
  return t([`backup:errors.${reason}`, `loop:errors.${reason}`], { ...values, collection });
}
