import type { ScreenProps } from '../../ui';

import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { StyleSheet } from 'react-native';

import { Button, Column, FeatureSlot, Logo, Row, Screen, SPACING, Text } from '../../ui';
import { BreakoutIllustration } from './BreakoutIllustration';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  return (
    <Screen>
      <Row isPadded>
        <Logo size={36} />
        <Text variant="price" role="heading">
          Niyam
        </Text>
      </Row>
      <BreakoutIllustration />
      <Column isPadded>
        <Text variant="price">Trade by your rules.</Text>
        <Text>Build a strategy without code, backtest it after charges, and get an alert the moment it triggers.</Text>
      </Column>
      <Column style={styles.options}>
        <FeatureSlot name="SignInOption" />
        <Button
          label="Continue with email"
          variant="secondary"
          icon={faEnvelope}
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <Text variant="caption" align="center">
          Free for 7 days. No order is sent without your tap.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
