import type { AddressBook } from './contacts';

export function readAddressBook(): Promise<AddressBook> {
  return Promise.resolve({ access: 'absent' });
}

export function shareMoreContacts(): Promise<void> {
  return Promise.reject(new Error('A browser has no contacts.'));
}
