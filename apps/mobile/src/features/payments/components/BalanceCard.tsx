import type { Statement } from '@baker/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FigureBlock, FigureStrip } from '@/components/Figures';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { PaidBar } from '@/components/PaidBar';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useFormat } from '@/data/business';
import { useToday } from '@/data/today';
import { balanceView } from '../balance-view';
import { openRefund } from '../sheets/open';
import { statusLook } from '../standing';

export function BalanceCard({ statement }: { statement: Statement }): ReactElement {
  const format = useFormat();
  const { headline, tone, remarks, paidPercent, figures } = balanceView(statement, useToday(), format);
  const { toRefund } = statement.figures;
  return (
    <Card edge={tone} testID="balance-card">
      <Stack gap="xs">
        <Row apart top gap="xs">
          <FigureBlock {...headline} type="hero" tone={tone === 'bad' ? 'bad' : 'text'} />
          <StatusPill {...statusLook(statement.status)} />
        </Row>
        {remarks.map((remark) => (
          <Text key={remark.text} type="label" tone={remark.tone}>
            {remark.text}
          </Text>
        ))}
      </Stack>
      {paidPercent !== undefined && <PaidBar percent={paidPercent} tone={tone} />}
      {figures.length > 0 && <FigureStrip figures={figures} />}
      {toRefund > 0 && (
        <Notice tone="warning" message={`${format.money(toRefund)} to refund: more was paid than the total.`}>
          <Button kind="secondary" label="Record refund" onPress={() => openRefund(statement.document.id)} />
        </Notice>
      )}
    </Card>
  );
}
