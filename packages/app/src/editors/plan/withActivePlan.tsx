import type { ComponentType } from 'react';

import { faHourglassEnd } from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePlan } from '../../api';
import { Button, Divider, EmptyState, Screen } from '../../ui';
import { PlanExpiryNotice } from './PlanExpiryNotice';

/** Wraps a screen so that a user whose plan has expired sees an explanation, headed `title`, in its place. */
export function withActivePlan<Props extends object>(Component: ComponentType<Props>, title: string) {
  return function ActivePlanScreen(props: Props) {
    const query = usePlan();
    const isExpired = query.data?.state === 'expired';
    // An open form is never replaced, because that would discard its edits. The server refuses its submission.
    const [isBlocked, setIsBlocked] = useState(isExpired);
    if (isBlocked && !isExpired) setIsBlocked(false);
    return isBlocked ? <PlanExpiredScreen title={title} onRefresh={query.refetch} /> : <Component {...props} />;
  };
}

interface PlanExpiredScreenProps {
  title: string;
  onRefresh: () => unknown;
}

function PlanExpiredScreen({ title, onRefresh }: PlanExpiredScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      onRefresh={onRefresh}
      footer={<Button label="Go back" variant="secondary" onPress={navigation.goBack} />}
    >
      <EmptyState
        icon={faHourglassEnd}
        iconColor="warning"
        title="Your plan has expired"
        message="This opens again as soon as your plan is active."
      />
      <Divider />
      <PlanExpiryNotice />
    </Screen>
  );
}
