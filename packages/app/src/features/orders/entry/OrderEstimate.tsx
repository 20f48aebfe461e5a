import type { Broker, Schemas } from '../../../api';

import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { BROKER_NAMES, isBrokerLinkError, useApi } from '../../../api';
import { ChargeRows } from '../../../editors/charges/ChargeRows';
import { Column, Divider, formatMoney, KeyValueRow, Row, Sheet, Text, Touchable } from '../../../ui';

const NO_VALUE = '–';

interface OrderEstimateProps {
  preview: Schemas['OrderPreview'];
  broker: Broker;
}

export function OrderEstimate({ preview, broker }: OrderEstimateProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { order_value: orderValue, charges } = preview;
  return (
    <Row justify="space-between" align="flex-start" isWrapping>
      <Figure label="Order value" value={orderValue === null ? NO_VALUE : formatMoney(orderValue)} />
      <Figure
        label="Charges"
        value={charges ? formatMoney(charges.total) : NO_VALUE}
        onPress={() => setIsSheetVisible(charges !== null)}
      />
      <FundsFigure preview={preview} broker={broker} />
      {charges && (
        <Sheet
          isVisible={isSheetVisible}
          title="Estimated charges"
          subtitle={`For this order at ${BROKER_NAMES[broker]}`}
          onClose={() => setIsSheetVisible(false)}
        >
          <ChargeRows charges={charges} />
          <Divider />
          <KeyValueRow label="Total" value={formatMoney(charges.total)} />
        </Sheet>
      )}
    </Row>
  );
}

function FundsFigure({ preview, broker }: OrderEstimateProps) {
  const api = useApi();
  const navigation = useNavigation();
  const query = { broker, segment: preview.instrument.segment };
  const funds = useQuery({
    queryKey: ['funds', query],
    queryFn: ({ signal }) => api.get('/funds', { params: { query }, signal }),
  });
  const label = `${BROKER_NAMES[broker]} funds`;

  if (isBrokerLinkError(funds.error)) {
    return <Figure label={label} value="Log in" onPress={() => navigation.navigate('BrokerLink', { broker })} />;
  }
  if (funds.error) return <Figure label={label} value="Reload" onPress={funds.refetch} />;
  return <Figure label={label} value={funds.data ? formatMoney(funds.data.available) : NO_VALUE} />;
}

interface FigureProps {
  label: string;
  value: string;
  onPress?: () => void;
}

function Figure({ label, value, onPress }: FigureProps) {
  const content = (
    <Column accessible={!onPress} gap="none">
      <Text variant="caption">{label}</Text>
      <Text variant="strong" color={onPress && 'accent'}>
        {value}
      </Text>
    </Column>
  );
  if (!onPress) return content;
  return (
    <Touchable feedback="fade" onPress={onPress}>
      {content}
    </Touchable>
  );
}
