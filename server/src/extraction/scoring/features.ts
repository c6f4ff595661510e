/** One measurement for each weight of a group in score-weights.json. True counts as 1. */
export type Features<Weights> = Record<keyof Weights, number | boolean>;

/** Returns the weighted sum of `features`. */
export function scoreFeatures<Name extends string>(
  features: Record<Name, number | boolean>,
  weights: Record<Name, number>,
): number {
  let score = 0;
  for (const name in features) {
    if (features[name]) score += weights[name] * Number(features[name]);
  }
  return score;
}
