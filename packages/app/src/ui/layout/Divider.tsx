import { View } from 'react-native';

import { createThemedStyles, HAIRLINE_WIDTH } from '../theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: HAIRLINE_WIDTH, backgroundColor: colors.divider },
}));
