/** Keeps letters and digits of any script, and nothing that a path or a file URL reads as syntax. */
export function safeFileStem(name: string): string {
  return name.replace(/[^\p{L}\p{M}\p{N}_ ]+/gu, '-').replace(/^[- ]+|[- ]+$/g, '');
}
