import type { Work } from '../../common/database/database';
import type { Tables } from '../../common/database/tables';

type Device = Pick<Tables['devices'], 'device_id' | 'series'>;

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

function devicesOf(work: Work, accountId: string): Promise<Device[]> {
  return work
    .selectFrom('devices')
    .select(['device_id', 'series'])
    .where('account_id', '=', accountId)
    .execute();
}

/** The series after the highest in use. One that was given up in a takeover is always lower. */
function freshSeries(devices: Device[]): string {
  const unpassed = new Set(devices.map(({ series }) => series));
  let position = 0;
  while (unpassed.size > 0) unpassed.delete(seriesAt(position++));
  return seriesAt(position);
}

/** The device's series, given to it now if it is new. Needs the account's lock. */
export async function claimSeries(work: Work, accountId: string, deviceId: string): Promise<string> {
  const devices = await devicesOf(work, accountId);
  const known = devices.find(({ device_id }) => device_id === deviceId);
  if (known) return known.series;

  const series = freshSeries(devices);
  await work.insertInto('devices').values({ account_id: accountId, device_id: deviceId, series }).execute();
  return series;
}

/** Gives the device the plain series, and its old owner a fresh one. Needs the account's lock. */
export async function takePlainSeries(work: Work, accountId: string, deviceId: string): Promise<void> {
  const devices = work.updateTable('devices').where('account_id', '=', accountId);
  await devices
    .set({ series: freshSeries(await devicesOf(work, accountId)) })
    .where('series', '=', '')
    .where('device_id', '!=', deviceId)
    .execute();
  await devices.set({ series: '' }).where('device_id', '=', deviceId).execute();
}
