import type { Deployment } from '../queries';

import { useNavigation } from '@react-navigation/native';

import { summarizeSymbols } from '../../../editors/trading/labels';
import { ActionRow, Column, formatCount, IconButton, Row, SignedText, Text } from '../../../ui';
import { DeploymentBadges } from '../DeploymentBadges';
import { describeEnd } from '../formatting';
import { useLivePnl } from '../position/useLivePnl';
import { useDeploymentActions } from '../useDeploymentActions';

interface DeploymentRowProps {
  deployment: Deployment;
}

export function DeploymentRow({ deployment }: DeploymentRowProps) {
  const navigation = useNavigation();
  const { strategy_name: strategyName, open_positions: openPositions } = deployment;
  const pnl = deployment.realised_pnl + useLivePnl(openPositions);
  const end = describeEnd(deployment);
  const buttons = useDeploymentActions(deployment).map(({ name, label, ...props }) => (
    <IconButton key={name} label={`${label} ${strategyName}`} color={name === 'stop' ? 'text' : 'accent'} {...props} />
  ));

  return (
    <ActionRow
      action={buttons.length > 0 && buttons}
      onPress={() => navigation.navigate('DeploymentDetail', { deploymentId: deployment.id })}
    >
      <Column gap="xs">
        <Row justify="space-between" align="flex-start">
          <Column isFlexible>
            <Text variant="heading" numberOfLines={2}>
              {strategyName}
            </Text>
          </Column>
          <SignedText variant="heading" value={pnl} />
        </Row>
        <Row justify="space-between" isWrapping>
          <DeploymentBadges deployment={deployment} />
          <Text variant="caption">{`${openPositions.length} open · ${formatCount(deployment.trade_count, 'trade')}`}</Text>
        </Row>
        <Text variant="caption">
          {`${summarizeSymbols(deployment.symbols)} · ${deployment.timeframe} · ${end.label} ${end.value}`}
        </Text>
      </Column>
    </ActionRow>
  );
}
