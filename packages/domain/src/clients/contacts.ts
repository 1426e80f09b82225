import { emailSchema } from '../accounts';
import type { Client } from '../records/client';
import { LIMITS } from '../records/fields';
import { looseKey } from './loose-key';
import { phoneKeys } from './phone-keys';

/** An entry of the phone's address book, as it was found. Any text may be blank, or of any length. */
export interface FoundContact {
  id: string;
  name: string;
  company: string;
  phones: readonly string[];
  emails: readonly string[];
  address: string;
}

/** A contact whose fields fit a client. */
export interface Contact extends Pick<Client, 'name' | 'email' | 'address'> {
  id: string;
  phones: string[];
}

function fitted(text: string, limit: number): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  // The cut must not leave half of an emoji.
  return line.length <= limit ? line : `${line.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** One without a name goes by its company, number or email. With none of them, there is nothing to import. */
export function tidyContact(found: FoundContact): Contact | undefined {
  const phones = found.phones
    .map((phone) => fitted(phone, LIMITS.shortText))
    .filter((phone) => /\p{Nd}/u.test(phone));
  const email = found.emails.map((each) => emailSchema.safeParse(each).data).find(Boolean);
  const name = [found.name, found.company, ...phones, email ?? '']
    .map((each) => fitted(each, LIMITS.name))
    .find(Boolean);
  if (name === undefined) return undefined;
  return { id: found.id, name, phones, email, address: fitted(found.address, LIMITS.shortText) || undefined };
}

export interface NewContact {
  contact: Contact;
  /** The same for this contact on every phone. */
  key: string;
}

export interface ImportPlan {
  fresh: NewContact[];
  duplicates: number;
}

type Known = Pick<Client, 'name' | 'phone' | 'email' | 'importedFromContactId'>;

function personKey({ name, email }: Pick<Client, 'name' | 'email'>): string {
  return `person:${looseKey(name)}\n${looseKey(email ?? '')}`;
}

/** What a contact without a number is recognised by. Namesakes with different emails are two people. */
function keysWithoutNumber(client: Known): string[] {
  return [personKey(client), personKey({ name: client.name }), `id:${client.importedFromContactId}`];
}

/**
 * A contact is a duplicate when any of its numbers is a client's, or an earlier contact's in the same import.
 * One without a number is a duplicate when it was imported before, or a client has its name and email.
 */
export function planImport(
  contacts: readonly Contact[],
  clients: readonly Known[],
  region: string | null,
): ImportPlan {
  const taken = new Set(
    clients.flatMap((client) => [...phoneKeys(client.phone ?? '', region), ...keysWithoutNumber(client)]),
  );
  const fresh: NewContact[] = [];
  // Of two entries for one person, the one with a number is the one to keep.
  const numberedFirst = [...contacts].sort(
    (first, second) => Math.sign(second.phones.length) - Math.sign(first.phones.length),
  );
  for (const contact of numberedFirst) {
    const numbers = contact.phones.flatMap((phone) => phoneKeys(phone, region));
    const signs = numbers.length > 0 ? numbers : [personKey(contact), `id:${contact.id}`];
    if (signs.some((key) => taken.has(key))) continue;
    for (const key of [...numbers, ...keysWithoutNumber({ ...contact, importedFromContactId: contact.id })])
      taken.add(key);
    fresh.push({ contact, key: numbers[0] ?? personKey(contact) });
  }
  return { fresh, duplicates: contacts.length - fresh.length };
}
