import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';

import { getBrokersQueryOptions, useApi } from '../../api';
import { freshSignInAtom } from '../../state/session';

/** Opens `BrokerLink` once after a sign-in, if the user has no link. */
export function BrokerLinkPrompt() {
  const navigation = useNavigation();
  const isFreshSignIn = useAtomValue(freshSignInAtom) !== null;
  const { data: brokers } = useQuery({ ...getBrokersQueryOptions(useApi()), enabled: isFreshSignIn });
  const hasCheckedRef = useRef(false);

  useEffect(() => {
    if (!isFreshSignIn || !brokers || hasCheckedRef.current) return;
    hasCheckedRef.current = true;
    if (brokers.every(({ link }) => link === null)) navigation.navigate('BrokerLink');
  }, [brokers, isFreshSignIn, navigation]);

  return null;
}
