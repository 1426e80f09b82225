import { expect } from 'vitest';
import type { Device } from '../device';

export function versionsOn(device: Device) {
  const rows = device.rows("select type, id, body, writeId from records where type != 'conflicts'");
  return new Map(rows.map((row) => [row.type + row.id, row]));
}

/** What a version says, whenever it was deleted and in whatever order its fields come. */
function meaningOf({ type, body }) {
  const { deletedAt, ...fields } = JSON.parse(body);
  const sorted = (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value;
  return JSON.stringify([type, deletedAt !== undefined, fields], sorted);
}

/** Every write that any phone saved, with the version that its baker was looking at. */
export class History {
  private readonly writes = new Map<string, { type: string; id: string; body: string; saw?: string }>();

  note(seen: ReturnType<typeof versionsOn>, device: Device) {
    for (const [key, row] of versionsOn(device)) {
      if (!this.writes.has(row.writeId))
        this.writes.set(row.writeId, { ...row, saw: seen.get(key)?.writeId });
    }
  }

  /** Each write stands, or lost in a conflict that shows it whole, or was knowingly written over by one that did. */
  expectNothingLost(device: Device) {
    const losers = device.rows("select body from records where type = 'conflicts'").map(({ body }) => {
      const { recordType, losing } = JSON.parse(body);
      const { updatedAt: _at, syncState: _state, baseWriteId: _base, writeId, ...fields } = losing;
      return { type: recordType, writeId, body: JSON.stringify(fields) };
    });
    const kept = new Set<string>();
    const keep = (writeId?: string) => {
      if (writeId === undefined || kept.has(writeId)) return;
      kept.add(writeId);
      const write = this.writes.get(writeId);
      keep(write.saw);
      for (const [twin, other] of this.writes) {
        if (other.id === write.id && meaningOf(other) === meaningOf(write)) keep(twin);
      }
    };
    for (const survivor of [...versionsOn(device).values(), ...losers]) {
      expect(meaningOf(survivor), 'a version is kept as it was saved').toBe(
        meaningOf(this.writes.get(survivor.writeId)),
      );
      keep(survivor.writeId);
    }
    expect(
      [...this.writes].filter(([writeId]) => !kept.has(writeId)),
      'lost writes',
    ).toEqual([]);
    for (const { writeId } of losers) this.expectForkBehind(writeId);
    return losers.length;
  }

  /** A conflict needs a fork: two writes to one record that started from the same version. */
  private expectForkBehind(writeId: string) {
    const { type, id } = this.writes.get(writeId);
    const starts = [...this.writes.values()]
      .filter((write) => write.type === type && write.id === id)
      .map(({ saw }) => saw);
    expect(new Set(starts).size, 'a conflict with no rival').toBeLessThan(starts.length);
  }

  expectNoNumberTwice() {
    const owners = new Map<string, string>();
    for (const { type, id, body } of this.writes.values()) {
      if (type !== 'documents') continue;
      const { number } = JSON.parse(body);
      expect(owners.get(number) ?? id, `the number ${number}`).toBe(id);
      owners.set(number, id);
    }
  }
}
