import Fraction from 'fraction.js';

function isNumeric(value: unknown): boolean {
  return ['string', 'number'].includes(typeof value) && /^-?\d+([./]\d+)?$/.test(String(value));
}

/** Each expected value that the outcome lacks. Numbers compare by value, so "3/2" equals "1.5". */
export function differences(expected, actual, path = 'expect'): string[] {
  const mismatch = [`${path}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`];
  if (isNumeric(expected) && isNumeric(actual)) {
    return new Fraction(String(expected)).equals(String(actual)) ? [] : mismatch;
  }
  if (expected === undefined) return [`${path}: nothing is expected`];
  if (typeof expected !== 'object' || expected === null) return expected === actual ? [] : mismatch;
  if (typeof actual !== 'object' || actual === null) return mismatch;
  if (Array.isArray(expected) !== Array.isArray(actual) || expected.length !== actual.length) return mismatch;
  if (Object.keys(expected).length === 0) return [`${path}: nothing is expected`];
  return Object.keys(expected).flatMap((key) => differences(expected[key], actual[key], `${path}.${key}`));
}
