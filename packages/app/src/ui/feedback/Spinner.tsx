import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING, useColors } from '../theme';

export function Spinner() {
  const colors = useColors();
  return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
