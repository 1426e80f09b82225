export const { ContactField } = jest.requireActual(
  '../../node_modules/expo-contacts/src/types/Contact.props',
);

/** `answer` is what the baker taps when asked. Limited access shows only the entries marked `shared`. */
export const addressBook = { answer: 'all', access: undefined, entries: [] };
beforeEach(() => {
  Object.assign(addressBook, { answer: 'all', access: undefined, entries: [] });
});

export async function getPermissionsAsync() {
  const { access = 'none' } = addressBook;
  return { granted: access !== 'none', accessPrivileges: access };
}

export function requestPermissionsAsync() {
  addressBook.access ??= addressBook.answer;
  return getPermissionsAsync();
}

export const Contact = {
  async getAllDetails(fields) {
    if (!(await getPermissionsAsync()).granted) throw new Error('Missing the permission to read contacts');
    return addressBook.entries
      .filter(({ shared }) => shared || addressBook.access === 'all')
      .map((entry) => ({
        id: entry.id,
        ...Object.fromEntries(fields.map((key) => [key, entry[key] ?? null])),
      }));
  },
  async presentAccessPicker() {
    for (const entry of addressBook.entries) entry.shared = true;
    return [];
  },
};
