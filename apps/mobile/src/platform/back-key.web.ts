export function onBackKey(handle: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    // A picker's list is a modal of its own, and Escape is for that first.
    if (event.key === 'Escape' && !document.querySelector('body > div:not(#root) [aria-modal]')) handle();
  };
  // Captured, because a text field keeps its keys to itself.
  document.addEventListener('keydown', listener, true);
  return () => document.removeEventListener('keydown', listener, true);
}
