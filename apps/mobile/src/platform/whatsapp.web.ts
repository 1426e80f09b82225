/** A browser cannot tell whether the app is installed, so it opens WhatsApp's own link page. */
export function openWhatsApp(message: string, number: string | undefined): Promise<boolean> {
  window.open(`https://wa.me/${number ?? ''}?text=${encodeURIComponent(message)}`, '_blank', 'noopener');
  return Promise.resolve(true);
}
