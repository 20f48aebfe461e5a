import { useBrokers } from '../../api';
import { QueryView, Screen } from '../../ui';
import { BrokerLoginButton } from './BrokerLoginButton';
import { BrokerRow } from './BrokerRow';
import { LinkedBrokerSection } from './LinkedBrokerSection';
import { LinkingNotes } from './LinkingNotes';

export function LinkedBrokersScreen() {
  const query = useBrokers();
  return (
    <Screen title="Brokers" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(partners) =>
          partners.map((partner) =>
            partner.link ? (
              <LinkedBrokerSection key={partner.broker} partner={partner} link={partner.link} />
            ) : (
              <BrokerRow
                key={partner.broker}
                partner={partner}
                trailing={<BrokerLoginButton partner={partner} isCompact />}
              />
            ),
          )
        }
      </QueryView>
      <LinkingNotes />
    </Screen>
  );
}
