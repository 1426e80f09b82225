export function onBackKey(handle: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    // A picker's list is a modal of its own, and Escape is for that first.
    if (event.key === 'Escape' && !document.querySelector('body > div:not(#root) [aria-modal]')) handle();
  };
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}
