import type { SignIn } from '@baker/domain';
import { databaseFileName, openStore, type Store } from '@baker/store';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { type Loadable, NotLoaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { BusinessContext } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { createQueryClient, StoreContext, useRead } from '@/data/store';
import { signOut } from '@/features/account';
import { SetupScreen } from '@/features/business';
import { Navigator } from '@/navigation/Navigator';
import { openDatabaseFile } from '@/platform/database';
import { newId } from '@/platform/ids';

function useOpenStore(accountId: string, series: string): Loadable<Store> {
  const [attempts, setAttempts] = useState(0);
  const [outcome, setOutcome] = useState<{ data?: Store; error?: Error }>({});
  useEffect(() => {
    const opening = openDatabaseFile(databaseFileName(accountId)).then((file) =>
      openStore({ file, accountId, series, newId, clock: () => new Date() }),
    );
    opening.then(
      (data) => setOutcome({ data }),
      (error: Error) => setOutcome({ error }),
    );
    // A store that never opened has nothing to close.
    return () => void opening.then((store) => store.close()).catch(() => undefined);
  }, [accountId, series, attempts]);
  return { data: outcome.data, error: outcome.error ?? null, refetch: () => setAttempts(attempts + 1) };
}

function SignOutButton(): ReactElement {
  const attempt = useAttempt();
  return <Button kind="quiet" label="Sign out" onPress={() => attempt(signOut)} />;
}

function Opening({ query }: { query: Loadable<unknown> }): ReactElement {
  return (
    <Screen title="Home Baker" tools={query.error && <SignOutButton />}>
      <NotLoaded query={query} />
    </Screen>
  );
}

function BusinessGate({ followLink }: { followLink: boolean }): ReactElement {
  const query = useRead('business');
  if (query.data === undefined) return <Opening query={query} />;
  if (query.data === null) return <SetupScreen tools={<SignOutButton />} />;
  return (
    <BusinessContext value={query.data}>
      <Navigator followLink={followLink} />
    </BusinessContext>
  );
}

/** Opens the account's own database. Give it the account as its key, so that nothing cached outlives a sign-in. */
export function AccountData({ signIn, followLink }: { signIn: SignIn; followLink: boolean }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const opened = useOpenStore(signIn.account.id, signIn.series ?? '');
  if (!opened.data) return <Opening query={opened} />;
  return (
    <StoreContext value={opened.data}>
      <QueryClientProvider client={queryClient}>
        <BusinessGate followLink={followLink} />
      </QueryClientProvider>
    </StoreContext>
  );
}
