import { z } from "zod";
import { createCoinSource } from "./coins";
import { rewardSchema } from "./schemas";

/** rewardSchema for a form, where `cost` is typed as text. */
export const rewardFormSchema = z.object({
  name: rewardSchema.shape.name,
  cost: z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text), { params: { messageKey: "rewards:form.costInvalid" } })
    .transform(Number)
    .pipe(rewardSchema.shape.cost),
});

/** Returns the number of coins that `balance` lacks for `reward`; 0 when it can be redeemed. */
export function computeShortfall(reward, balance) {
  return Math.max(reward.cost - balance, 0);
}

export function createRedemption(reward, { id, at }) {
  const source = createCoinSource("rewards", reward.id);
  return { id, at, amount: -reward.cost, source, rewardName: reward.name };
}
