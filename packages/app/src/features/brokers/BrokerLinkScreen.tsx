import type { ScreenProps } from '../../ui';

import { BROKER_NAMES, useBrokers } from '../../api';
import { Button, Column, Divider, QueryView, Screen, Text } from '../../ui';
import { BrokerLoginButton } from './BrokerLoginButton';
import { BrokerRow } from './BrokerRow';
import { LinkingNotes } from './LinkingNotes';

export function BrokerLinkScreen({ navigation, route }: ScreenProps<'BrokerLink'>) {
  const query = useBrokers();
  const requiredPartner = query.data?.find(({ broker }) => broker === route.params?.broker);

  return (
    <Screen
      title="Link your broker"
      footer={
        <>
          {requiredPartner && <BrokerLoginButton partner={requiredPartner} />}
          <Button label="Skip for now" variant="secondary" onPress={navigation.goBack} />
        </>
      }
    >
      <QueryView query={query}>
        {(partners) => (
          <>
            <Column isPadded>
              <Text variant="price">
                {requiredPartner?.link
                  ? `Log in to ${BROKER_NAMES[requiredPartner.broker]} again`
                  : 'Trade from your own account'}
              </Text>
              <Text>
                {requiredPartner?.link
                  ? 'Your session has ended, or it is on another phone. Anything you have entered is kept.'
                  : 'Link a broker to place real orders. Backtests, scanners and paper trading work without one.'}
              </Text>
            </Column>
            <Divider />
            {requiredPartner ? (
              <BrokerRow partner={requiredPartner} />
            ) : (
              partners.map((partner) => (
                <BrokerRow
                  key={partner.broker}
                  partner={partner}
                  trailing={<BrokerLoginButton partner={partner} isCompact />}
                />
              ))
            )}
            <LinkingNotes />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
