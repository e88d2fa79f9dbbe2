/** The index of the element of the ascending, non-empty `xs` that is nearest to `x`. */
export function findNearestIndex(xs: readonly number[], x: number): number {
  "worklet";
  let lowIndex = 0;
  let highIndex = xs.length - 1;
  while (lowIndex < highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    const midpoint = ((xs[index] as number) + (xs[index + 1] as number)) / 2;
    if (x > midpoint) lowIndex = index + 1;
    else highIndex = index;
  }
  return lowIndex;
}
