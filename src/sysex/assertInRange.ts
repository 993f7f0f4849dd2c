/** Throws a RangeError unless value is an integer in minimum..maximum. */
export function assertInRange(name: string, value: number, minimum: number, maximum: number): void {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RangeError(`${name} must be in ${minimum}..${maximum}, received ${value}`);
  }
}
