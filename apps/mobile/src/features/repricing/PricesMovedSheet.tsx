import type { PriceMove } from '@baker/domain';
import type { MarginOffer } from '@baker/store';
import { type ReactElement, useEffect } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { closeSheet, openSheet, useOverlays } from '@/components/overlays';
import { Text } from '@/components/Text';
import { ListSheet } from './ListSheet';
import { MarginOfferSheet } from './MarginOfferSheet';
import { countOfProducts, fallsText } from './move-view';
import { MoveCard } from './MoveCard';
import { useOpenProduct } from './useOpenProduct';

export interface PriceNews {
  /** What changed: "Butter: $2.50 to $3.25 a pack". */
  cause: string;
  moves: readonly PriceMove[];
  offer?: MarginOffer;
}

export function PricesMovedSheet({ cause, moves, offer }: PriceNews): ReactElement {
  const open = useOpenProduct();
  const falls = fallsText(moves, 'fell');
  // The offer is made only once, so it follows however this sheet is closed.
  const isClosing = useOverlays(({ sheet }) => sheet?.closing);
  useEffect(() => {
    if (isClosing && offer) openSheet(<MarginOfferSheet {...offer} />);
  }, [isClosing, offer]);

  return (
    <ListSheet
      title="Prices moved"
      subtitle={cause}
      header={
        <>
          {falls !== undefined && <Notice tone="warning" message={falls} />}
          <Text tone="second">
            This changes {countOfProducts(moves)}. Orders, quotes and invoices already written keep their
            prices.
          </Text>
        </>
      }
      items={moves}
      // An editor opened under the offer would still hold the old margin.
      render={(move) =>
        offer ? (
          <MoveCard move={move} />
        ) : (
          <MoveCard move={move} role="button" icon="chevron-forward" onPress={() => open(move)} />
        )
      }
      foot={<Button label={offer ? 'Next: your new margin' : 'Done'} onPress={closeSheet} />}
    />
  );
}
