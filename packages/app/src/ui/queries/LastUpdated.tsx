import type { QueryState } from './QueryState';

import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';

import { useIsOnline } from '../../state/connection';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { formatRecentTime } from '../format/dates';
import { Row } from '../layout/Stack';
import { createThemedStyles, SPACING } from '../theme';

interface LastUpdatedProps {
  query: QueryState;
}

/** Shows the age of cached data while the app is offline or the last refresh has failed. */
export function LastUpdated({ query }: LastUpdatedProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (!query.dataUpdatedAt || (isOnline && !query.error)) return null;
  return (
    <Row style={styles.row}>
      <Icon icon={faClockRotateLeft} size={14} />
      <Text variant="caption" style={styles.text}>
        {`${isOnline ? 'Could not refresh. ' : ''}Last updated ${formatRecentTime(query.dataUpdatedAt / 1000)}`}
      </Text>
      <Button variant="text" label="Retry" isLoading={query.isFetching} onPress={query.refetch} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, backgroundColor: colors.surface },
  text: { flex: 1 },
}));
