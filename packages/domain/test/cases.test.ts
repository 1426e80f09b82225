import { expect, test } from 'vitest';
import { differences } from './money-file/differences';
import { loadCases } from './money-file/load';
import { outcomeOf } from './money-file/outcomes';

for (const worked of loadCases(process.env)) {
  test(`${worked.kind}: ${worked.name}`, () => {
    expect(differences(worked.expect, outcomeOf(worked))).toEqual([]);
  });
}
