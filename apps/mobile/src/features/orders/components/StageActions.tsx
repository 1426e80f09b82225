import { type Stage, STAGE_MOVES, STAGE_NAMES, type StageMove } from '@baker/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Stack } from '@/components/layout';
import { TapShield } from '@/components/TapShield';
import { Text } from '@/components/Text';
import { useSingleTap } from '@/components/useSingleTap';

export function StageActions({
  stage,
  onMove,
}: {
  stage: Stage;
  onMove: (move: StageMove) => void;
}): ReactElement {
  const { advance, back, reopen } = STAGE_MOVES[stage];
  // A double tap is one step, also when both halves come before the shield has been drawn.
  const moveOnce = useSingleTap(onMove);
  const [taps, setTaps] = useState(0);
  const make = (move: StageMove) => () => {
    setTaps(taps + 1);
    moveOnce(move);
  };
  return (
    <>
      {back && (
        <Button
          kind="secondary"
          icon="arrow-back"
          label="Back"
          spoken={`Back to ${STAGE_NAMES[back]}`}
          onPress={make('back')}
        />
      )}
      {advance && <Button grow label="Advance" onPress={make('advance')} />}
      {reopen && <Button grow kind="secondary" label="Reopen" onPress={make('reopen')} />}
      {/* Back keeps its place, so that one tap too many on Advance undoes nothing. */}
      {stage === 'Delivered' && (
        <Stack grow>
          <Text type="label" tone="good" align="center">
            All done
          </Text>
        </Stack>
      )}
      {taps > 0 && <TapShield key={taps} />}
    </>
  );
}
