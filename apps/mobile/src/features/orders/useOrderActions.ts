import { STAGE_MOVES, type StageMove, standingDocument } from '@baker/domain';
import type { OrderDetail } from '@baker/store';
import { useRef } from 'react';
import type { Link } from '@/components/LinkRow';
import { confirm } from '@/components/overlays';
import { toastDone } from '@/components/toast';
import { useAttempt } from '@/data/failure';
import { useRun, useStore } from '@/data/store';
import { openCancel } from '@/features/payments';
import { useGo } from '@/navigation/routes';

interface OrderActions {
  move: (move: StageMove) => void;
  menu: (Link | false)[];
}

export function useOrderActions({ order: { id, stage }, documents }: OrderDetail): OrderActions {
  const go = useGo();
  const run = useRun();
  const store = useStore();
  const attempt = useAttempt();

  // On a slow phone the screen can be a tap behind, so steps take turns and start from the stored stage.
  const lastStep = useRef<Promise<unknown>>(undefined);
  const step = async (move: StageMove): Promise<void> => {
    await Promise.resolve(lastStep.current).catch(() => undefined);
    const from = (await store.query('order', id))?.order.stage ?? stage;
    await run('moveOrder', { id, from, move });
  };

  const cancel = async (): Promise<void> => {
    const standing = standingDocument(documents);
    const next = standing
      ? `Next you choose what happens to ${standing.number}.`
      : 'You can reopen it later.';
    const message = `It leaves your calendar. ${next}`;
    const question = {
      title: 'Cancel this order?',
      message,
      yes: 'Cancel order',
      no: 'Keep it',
      danger: true,
    };
    if (!(await confirm(question))) return;
    if ((await run('moveOrder', { id, from: stage, move: 'cancel' })) !== 'Cancelled')
      throw new Error('This order has just changed stage on another phone, so it was not cancelled.');
    if (standing) openCancel(standing.id);
  };
  const remove = async (): Promise<void> => {
    const numbers = documents.map(({ number }) => number).join(' and ');
    const kept = numbers && ` You keep ${numbers} under Invoices, with any payments and anything still owed.`;
    const message = `This cannot be undone.${kept}`;
    if (!(await confirm({ title: 'Delete this order?', message, yes: 'Delete', danger: true }))) return;
    await run('deleteOrder', id);
    go.goBack();
    toastDone('Order deleted');
  };

  return {
    move: (move) => attempt(() => (lastStep.current = step(move))),
    menu: [
      STAGE_MOVES[stage].cancel !== undefined && {
        icon: 'ban-outline',
        label: 'Cancel order',
        detail: 'It stays in your records',
        onPress: () => attempt(cancel),
      },
      { icon: 'trash-outline', label: 'Delete', danger: true, onPress: () => attempt(remove) },
    ],
  };
}
