import type { ScreenProps } from '../../ui';

import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';

import { BROKER_NAMES, hasErrorCode, isBrokerLinkError, useApi, useBrokerHeaders } from '../../api';
import { UserFacingError } from '../../services/UserFacingError';
import { EmptyState, getErrorMessage, Screen, showToast } from '../../ui';
import { HostedPageFlow } from './HostedPageFlow';
import { isAuthorisationSuccessful } from './redirects';

export function HoldingsAuthorisationScreen({ navigation, route }: ScreenProps<'HoldingsAuthorisation'>) {
  const { broker } = route.params;
  const api = useApi();
  const getBrokerHeaders = useBrokerHeaders();

  async function startAuthorisation() {
    const params = { path: { broker }, header: await getBrokerHeaders(broker) };
    return { page: await api.post('/broker-links/{broker}/holdings-authorisation', { params }) };
  }

  function handleSuccess() {
    showToast('Sale authorised. Place your order again.', 'success');
    navigation.goBack();
  }

  function getErrorAction(error: Error, restart: () => void) {
    if (isBrokerLinkError(error)) {
      return { label: 'Log in', onPress: () => navigation.replace('BrokerLink', { broker }) };
    }
    if (hasErrorCode(error, 'holdings_authorisation_unavailable')) {
      return { label: 'Back to order', onPress: navigation.goBack };
    }
    return { label: 'Try again', onPress: restart };
  }

  return (
    <Screen title="Authorise sale" subtitle={`${BROKER_NAMES[broker]} needs your CDSL TPIN`} layout="fixed">
      <HostedPageFlow
        accessibilityLabel="Authorisation page"
        onStart={startAuthorisation}
        onRedirect={verifyAuthorisation}
        onSuccess={handleSuccess}
        renderError={(error, restart) => (
          <EmptyState
            icon={faShieldHalved}
            iconColor="warning"
            title="This sale is not authorised yet"
            message={getErrorMessage(error)}
            action={getErrorAction(error, restart)}
          />
        )}
      />
    </Screen>
  );
}

async function verifyAuthorisation(redirectUrl: string) {
  if (!isAuthorisationSuccessful(redirectUrl)) {
    throw new UserFacingError('CDSL did not confirm the authorisation. Nothing was sold.');
  }
}
