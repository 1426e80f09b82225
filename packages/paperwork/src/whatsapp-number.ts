const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
// A number copied from a phone's contacts carries invisible direction marks.
const PUNCTUATION = /[\s\p{Cf}\p{Pd}()./]/gu;
const TRUNK_ZERO = /\(\s*0\s*\)/;
const INTERNATIONAL = /^(?:\+|00)([1-9]\d{6,14})$/;

/** A national number gives nothing: a guessed country code could send the reminder to a stranger. */
export function whatsAppNumber(phone: string | undefined): string | undefined {
  return phone
    ?.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(TRUNK_ZERO, '')
    .replace(PUNCTUATION, '')
    .match(INTERNATIONAL)?.[1];
}
