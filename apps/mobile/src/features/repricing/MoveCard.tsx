import type { PriceMove } from '@baker/domain';
import type { ReactElement } from 'react';
import { type PressableProps, View } from 'react-native';
import { FigureBlock } from '@/components/Figures';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/layout';
import { StatusPill } from '@/components/StatusPill';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/data/business';
import { radius, raised, space, themedStyles } from '@/theme';
import { adviceOn, movedFigures } from './move-view';
import { INCOMPLETE, KIND_NAMES, SHORTFALLS } from './price-words';

interface Props extends Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  move: PriceMove;
  /** Shows what a tap does. */
  icon?: IconName;
}

export function MoveCard({ move, icon, ...press }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const status = move.after ? move.shortfall && SHORTFALLS[move.shortfall] : INCOMPLETE;
  const Frame = press.onPress ? Tappable : View;
  return (
    <Frame {...press} testID="price-move" style={styles.card}>
      <Row gap="sm">
        <Stack grow gap="none">
          <Text type="strong">{move.name}</Text>
          <Text type="caption" tone="muted">
            {KIND_NAMES[move.kind]}
          </Text>
        </Stack>
        {icon && <Icon name={icon} points={space.xl} />}
      </Row>
      {(move.before ?? move.after) && (
        <Row apart top gap="sm">
          {movedFigures(move, format).map(({ label, was, now, loss }) => (
            <Stack key={label} gap="none" testID={`moved-${label}`} style={styles.figure}>
              <FigureBlock type="strong" label={label} value={now} tone={loss ? 'bad' : 'text'} />
              {was !== undefined && (
                <Text figures type="caption" tone="muted">
                  was {was}
                </Text>
              )}
            </Stack>
          ))}
        </Row>
      )}
      {status && (
        <Stack gap="xs" style={styles.advice}>
          <StatusPill {...status} />
          <Text figures type="caption" tone="second">
            {adviceOn(move, format)}
          </Text>
        </Stack>
      )}
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...raised(palette), borderRadius: radius.xl, padding: space.lg, gap: space.sm },
  figure: { flexGrow: 1, minWidth: '28%' },
  advice: { alignItems: 'flex-start' },
}));
