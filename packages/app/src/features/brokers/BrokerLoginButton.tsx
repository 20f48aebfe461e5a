import type { Schemas } from '../../api';

import { useNavigation } from '@react-navigation/native';

import { BROKER_NAMES } from '../../api';
import { Button } from '../../ui';

interface BrokerLoginButtonProps {
  partner: Schemas['PartnerBroker'];
  variant?: 'primary' | 'secondary';
  /** Omits the broker's name from the visible label. */
  isCompact?: boolean;
}

export function BrokerLoginButton({ partner: { broker, link }, variant, isCompact }: BrokerLoginButtonProps) {
  const navigation = useNavigation();
  const compactLabel = link ? 'Log in' : 'Link';
  const fullLabel = link ? `Log in to ${BROKER_NAMES[broker]}` : `Link ${BROKER_NAMES[broker]}`;
  return (
    <Button
      label={isCompact ? compactLabel : fullLabel}
      accessibilityLabel={fullLabel}
      variant={variant}
      requiresConnection
      onPress={() => navigation.navigate('BrokerLogin', { broker, purpose: 'link' })}
    />
  );
}
