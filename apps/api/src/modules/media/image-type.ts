const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};

export const IMAGE_TYPES = Object.keys(SIGNATURES);

/** Judged by the first bytes, since a name or a declared type can say anything. */
export function imageTypeOf(content: Buffer): string | undefined {
  const start = content.toString('hex', 0, 12);
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(start))?.[0];
}
