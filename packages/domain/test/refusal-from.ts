import { trial } from '../src';

export function refusalFrom(rule) {
  return trial(true, rule).refusal;
}
