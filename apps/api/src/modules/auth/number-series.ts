import type { Work } from '../../common/database/database';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Counts as spreadsheet columns do, from 0: A … Z, AA, AB … */
function letters(position: number): string {
  const rounds = Math.floor(position / ALPHABET.length);
  return (rounds > 0 ? letters(rounds - 1) : '') + ALPHABET.charAt(position % ALPHABET.length);
}

/** The series of an account's nth device, from 0. The first has the plain series in place of A. */
export function seriesAt(position: number): string {
  return position === 0 ? '' : letters(position);
}

/** The device's series, given to it now if it is new. Needs the account's lock. */
export async function claimSeries(work: Work, accountId: string, deviceId: string): Promise<string> {
  const devices = await work
    .selectFrom('devices')
    .select(['device_id', 'series'])
    .where('account_id', '=', accountId)
    .execute();
  const known = devices.find(({ device_id }) => device_id === deviceId);
  if (known) return known.series;

  const series = seriesAt(devices.length);
  await work.insertInto('devices').values({ account_id: accountId, device_id: deviceId, series }).execute();
  return series;
}
