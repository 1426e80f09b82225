/** A phone runs one copy of the app and has room for any number of files, so it need not ask first. */
export const claimDatabase: (name: string) => Promise<void> = () => Promise.resolve();
export const releaseDatabase: (name: string) => void = () => undefined;
