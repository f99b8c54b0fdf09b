export type Vector = readonly [number, number, number];

/** Returns the two `labels` whose prototypes are nearest to `point`, nearest first. */
export function findNearestTwo<Label extends string>(
  labels: readonly Label[],
  prototypes: Record<Label, Vector>,
  point: Vector,
): [Label, Label] {
  const computeDistance = (label: Label): number => {
    const [x, y, z] = prototypes[label];
    return Math.hypot(x - point[0], y - point[1], z - point[2]);
  };
  const [nearest, runnerUp] = [...labels].sort(
    (first, second) => computeDistance(first) - computeDistance(second),
  );
  if (!nearest || !runnerUp)
    throw new RangeError(`labels must have at least 2 entries, received ${labels.length}`);
  return [nearest, runnerUp];
}
