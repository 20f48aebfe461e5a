import type { Schemas } from '../../../api';

import { faGift } from '@fortawesome/free-solid-svg-icons/faGift';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../../services/ServicesContext';
import {
  Button,
  Column,
  Divider,
  formatCount,
  KeyValueRow,
  ListRow,
  Row,
  SectionLabel,
  showErrorToast,
  Text,
} from '../../../ui';

const DESCRIPTION_BY_STATUS = {
  pending: 'Your friend gets their reward when you link a broker',
  rewarded: 'Your friend has received their reward',
};

interface ReferralSectionProps {
  summary: Schemas['ReferralSummary'];
}

export function ReferralSection({ summary }: ReferralSectionProps) {
  const navigation = useNavigation();
  const { shareText } = useServices();
  const shareInvitation = () => shareText(buildInvitation(summary.code)).catch(showErrorToast);

  return (
    <>
      <Column isPadded>
        <SectionLabel isFlush>Invite friends</SectionLabel>
        <Row justify="space-between" isWrapping>
          <Text variant="price" selectable aria-label={`Your code: ${[...summary.code].join(' ')}`}>
            {summary.code}
          </Text>
          <Button label="Share" variant="secondary" icon={faShareNodes} onPress={shareInvitation} />
        </Row>
        <Text>
          {`Your plan gets ${formatCount(summary.reward_day_count, 'more day')} for each new trader who enters this code and links a broker.`}
        </Text>
        <KeyValueRow isFlush label="Successful referrals" value={summary.rewarded_count} />
        {summary.pending_count > 0 && (
          <KeyValueRow isFlush label="Yet to link a broker" value={summary.pending_count} />
        )}
      </Column>
      <Divider />
      {summary.can_enter_code && (
        <ListRow
          icon={faGift}
          title="Enter a friend’s code"
          hasChevron
          onPress={() => navigation.navigate('ReferralCode')}
        />
      )}
      {summary.entered_code_status && (
        <ListRow
          icon={faGift}
          title="You joined with a friend’s code"
          subtitle={DESCRIPTION_BY_STATUS[summary.entered_code_status]}
        />
      )}
    </>
  );
}

function buildInvitation(code: string): string {
  return `I build and backtest trading strategies on Niyam, without code. Join with my referral code ${code}: niyam://referral/${code}`;
}
