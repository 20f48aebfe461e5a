import { faHourglassEnd } from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import { useNavigation, useRoute } from '@react-navigation/native';

import { usePlan } from '../../../api';
import { Banner } from '../../../ui';

const PLAN_DEPENDENT_TABS = ['Strategies', 'Scanners'];

/** Warns of the plan's last day and of its expiry, on the tabs whose actions need a plan. */
export function PlanBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const { data: plan } = usePlan();
  const isExpired = plan?.state === 'expired';
  const isLastDay = plan?.remaining_day_count === 1;
  if (!PLAN_DEPENDENT_TABS.includes(route.name) || !(isExpired || isLastDay)) return null;
  return (
    <Banner
      icon={faHourglassEnd}
      message={
        isExpired
          ? 'Plan expired. Building, backtests, deploying and scans are locked.'
          : 'Your plan ends in less than a day.'
      }
      action={{ label: 'Details', onPress: () => navigation.navigate('Profile') }}
    />
  );
}
