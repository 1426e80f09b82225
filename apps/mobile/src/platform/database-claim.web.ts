// SQLite in a browser keeps a pool of six files, held by one tab. One of them must stay free for the journal.
const MOST_DATABASES = 5;
const NAMES_KEY = 'databases';
// Long enough for the page before a reload to let go.
const WAIT_MS = 2000;

let holdsPool = false;

function holdPoolUntilTabCloses(): Promise<void> {
  return new Promise((granted, refused) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        granted();
        return new Promise(() => undefined);
      })
      .catch(() => refused(new Error('The app is open in another tab. Close that tab, then try again.')));
  });
}

function claimedNames(): string[] {
  return JSON.parse(localStorage.getItem(NAMES_KEY) ?? '[]') as string[];
}

export async function claimDatabase(name: string): Promise<void> {
  if (!isSecureContext)
    throw new Error('A browser keeps data only on localhost or over https. Open the app there.');
  if (!holdsPool) await holdPoolUntilTabCloses();
  holdsPool = true;

  const names = new Set([...claimedNames(), name]);
  if (names.size > MOST_DATABASES) {
    throw new Error(
      `One browser holds at most ${MOST_DATABASES} accounts. Use another browser profile for this one.`,
    );
  }
  localStorage.setItem(NAMES_KEY, JSON.stringify([...names]));
}

export function releaseDatabase(name: string): void {
  localStorage.setItem(NAMES_KEY, JSON.stringify(claimedNames().filter((claimed) => claimed !== name)));
}
