import type { ScreenProps } from '../../ui';

import { BROKER_NAMES, useBrokers } from '../../api';
import { Button, Column, Divider, QueryView, Screen, Text } from '../../ui';
import { BrokerRow } from './BrokerRow';
import { LinkingNotes } from './LinkingNotes';

export function BrokerLinkScreen({ navigation, route }: ScreenProps<'BrokerLink'>) {
  const requiredBroker = route.params?.broker;
  const query = useBrokers();
  const partners = query.data?.filter(({ broker }) => !requiredBroker || broker === requiredBroker) ?? [];
  const isRelinking = requiredBroker !== undefined && Boolean(partners[0]?.link);

  return (
    <Screen
      title="Link your broker"
      footer={<Button label="Skip for now" variant="secondary" onPress={navigation.goBack} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <Column isPadded>
              <Text variant="price">
                {isRelinking ? `Log in to ${BROKER_NAMES[requiredBroker]} again` : 'Trade from your own account'}
              </Text>
              <Text>
                {isRelinking
                  ? 'Your session has ended, or it is on another phone. Anything you have entered is kept.'
                  : 'Link a broker to place real orders. Backtests, scanners and paper trading work without one.'}
              </Text>
            </Column>
            <Divider />
            {partners.map((partner) => (
              <BrokerRow key={partner.broker} partner={partner} />
            ))}
            <LinkingNotes />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
