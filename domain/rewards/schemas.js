import { z } from "zod";
import { createIntegerField, idField, nameField, timestampField } from "../fields";

const MAX_REWARD_COST = 100_000;

export const rewardSchema = z.object({
  id: idField,
  name: nameField,
  cost: createIntegerField(1, MAX_REWARD_COST),
});

export const coinTransactionSchema = z.object({
  id: idField,
  at: timestampField,
  amount: z.int(),
  // `<collection name>:<record id>`. A redemption's source names its reward.
  source: z.string(),
  // A redemption stores the name so that it outlives the reward.
  rewardName: nameField.optional(),
});
