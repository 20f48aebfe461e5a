import type { NavigationState } from '@react-navigation/native';
import type { ScreenProps } from '../../ui';

import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { CommonActions } from '@react-navigation/native';

import { BROKER_NAMES } from '../../api';
import { EmptyState, getErrorMessage, Screen, showToast } from '../../ui';
import { HostedPageFlow } from './HostedPageFlow';
import { parseLoginRedirect } from './redirects';
import { useBrokerLogin } from './useBrokerLogin';

export function BrokerLoginScreen({ navigation, route }: ScreenProps<'BrokerLogin'>) {
  const { broker, purpose } = route.params;
  const brokerName = BROKER_NAMES[broker];
  const { startLogin, completeLogin } = useBrokerLogin(broker, purpose);

  function handleSuccess() {
    // After a sign-in, the root navigator replaces this screen.
    if (purpose === 'signIn') return;
    showToast(`${brokerName} is linked.`, 'success');
    navigation.dispatch(removeLinkingScreens);
  }

  return (
    <Screen title={`${brokerName} login`} subtitle="Niyam never sees your password" layout="fixed">
      <HostedPageFlow
        accessibilityLabel={`${brokerName} login page`}
        onStart={startLogin}
        onRedirect={(redirectUrl, login) => completeLogin(parseLoginRedirect(redirectUrl, login))}
        onSuccess={handleSuccess}
        renderError={(error, restart) => (
          <EmptyState
            icon={faTriangleExclamation}
            iconColor="warning"
            title={purpose === 'signIn' ? `Could not sign in with ${brokerName}` : `Could not link ${brokerName}`}
            message={getErrorMessage(error)}
            action={{ label: 'Try again', onPress: restart }}
          />
        )}
      />
    </Screen>
  );
}

function removeLinkingScreens(state: NavigationState) {
  const routes = state.routes.filter(({ name }) => name !== 'BrokerLogin' && name !== 'BrokerLink');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
