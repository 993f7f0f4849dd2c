/* global expect */
const { Buffer } = require('node:buffer');

// Jest compares typed arrays element by element, which takes seconds for a large dump. Unequal arrays still
// get that comparison and its report.
expect.addEqualityTesters([
  (left, right) =>
    (left instanceof Uint8Array &&
      right instanceof Uint8Array &&
      left.constructor === right.constructor &&
      Buffer.compare(left, right) === 0) ||
    undefined,
]);
