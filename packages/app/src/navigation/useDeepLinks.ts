import { StackActions, useNavigation } from '@react-navigation/native';
import { useAtom, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { pendingLinkAtom } from '../state/links';
import { showToast } from '../ui';
import { parseDeepLink } from './deepLinks';
import { FEATURES } from './features';

/** Stores each incoming link until `useOpenPendingLink` can open it. */
export function useReceiveLinks(): void {
  const { links } = useServices();
  const setPendingLink = useSetAtom(pendingLinkAtom);
  useEffect(() => links.subscribe(setPendingLink), [links, setPendingLink]);
}

export function useOpenPendingLink(): void {
  const navigation = useNavigation();
  const [pendingLink, setPendingLink] = useAtom(pendingLinkAtom);

  useEffect(() => {
    if (!pendingLink) return;
    setPendingLink(null);
    const route = parseDeepLink(pendingLink, FEATURES);
    if (route) navigation.dispatch(StackActions.push(route.name, route.params));
    else showToast('Niyam cannot open this link.', 'warning');
  }, [navigation, pendingLink, setPendingLink]);
}
