import { faCirclePlay } from '@fortawesome/free-solid-svg-icons/faCirclePlay';
import { useNavigation } from '@react-navigation/native';
import { atom, useAtom, useAtomValue } from 'jotai';

import { freshSignInAtom } from '../../../state/session';
import { Banner } from '../../../ui';

const isOfferClosedAtom = atom(false);

/** Offers the video after the sign-in that created the account, until the user answers or the app closes. */
export function TutorialOffer() {
  const navigation = useNavigation();
  const isNewUser = useAtomValue(freshSignInAtom)?.isNewUser;
  const [isClosed, setIsClosed] = useAtom(isOfferClosedAtom);
  if (!isNewUser || isClosed) return null;

  function openTutorial() {
    setIsClosed(true);
    navigation.navigate('Tutorial');
  }

  return (
    <Banner
      tone="info"
      icon={faCirclePlay}
      message="New here? Take a short tour."
      action={{ label: 'Watch', onPress: openTutorial }}
      onDismiss={() => setIsClosed(true)}
    />
  );
}
