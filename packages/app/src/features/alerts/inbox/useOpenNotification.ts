import type { PushMessage } from '../../../services/PushService';

import { useSetAtom } from 'jotai';

import { pendingLinkAtom } from '../../../state/links';
import { useMarkRead } from './queries';

/** Returns a function that opens a notification's screen and marks it as read. */
export function useOpenNotification() {
  const setPendingLink = useSetAtom(pendingLinkAtom);
  const { mutate: markRead } = useMarkRead();
  return ({ link, notificationId }: Pick<PushMessage, 'link' | 'notificationId'>) => {
    setPendingLink(link);
    if (notificationId) markRead(notificationId);
  };
}
