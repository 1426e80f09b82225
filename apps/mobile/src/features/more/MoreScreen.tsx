import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { confirm } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { useBusiness } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { signOut, useSession } from '@/features/account';
import { useGo } from '@/navigation/routes';

async function askAndSignOut(): Promise<void> {
  const sure = await confirm({
    title: 'Sign out?',
    message:
      'Your work is only on this phone. It stays here, and opens again when you sign in to this account.',
    yes: 'Sign out',
  });
  if (sure) await signOut();
}

export function MoreScreen(): ReactElement {
  const go = useGo();
  const attempt = useAttempt();
  const email = useSession((session) =>
    session.state === 'signedIn' ? session.signIn.account.email : undefined,
  );
  return (
    <Screen title="More" subtitle={useBusiness().name}>
      <Card>
        <LinkRow
          icon="people-outline"
          label="Clients"
          detail="Contact details, and what each one owes"
          onPress={() => go.navigate('Clients')}
        />
        <LinkRow
          icon="hourglass-outline"
          label="Owed to you"
          detail="Open invoices, overdue first"
          onPress={() => go.navigate('Owed')}
        />
        <LinkRow
          icon="cash-outline"
          label="Payments"
          detail="Money in and out, with a CSV for tax"
          onPress={() => go.navigate('Payments')}
        />
      </Card>
      <Card>
        <LinkRow
          icon="storefront-outline"
          label="Business settings"
          detail="Margin, tax, numbers and how to pay"
          onPress={() => go.navigate('Business')}
        />
        <LinkRow
          icon="log-out-outline"
          label="Sign out"
          detail={email}
          onPress={() => attempt(askAndSignOut)}
        />
      </Card>
    </Screen>
  );
}
