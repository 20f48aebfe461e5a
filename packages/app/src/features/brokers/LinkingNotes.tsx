import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';

import { Column, Icon, Row, Text } from '../../ui';

const NOTES = [
  { icon: faLock, text: 'You log in on your broker’s own page. Your money and shares stay with your broker.' },
  { icon: faHandPointer, text: 'No order is sent without your tap.' },
  { icon: faClock, text: 'Brokers end every session overnight, so you log in once each trading day.' },
];

export function LinkingNotes() {
  return (
    <Column gap="md" isPadded>
      {NOTES.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <Icon icon={icon} size={14} />
          <Column isFlexible>
            <Text variant="caption">{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
