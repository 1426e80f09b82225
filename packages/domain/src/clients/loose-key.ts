/** The same for two texts that differ only in case and spaces. */
export function looseKey(text: string): string {
  return text.normalize('NFC').replace(/\s/g, '').toLowerCase();
}
