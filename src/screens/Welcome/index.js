import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { LinkButton } from '../../components/LinkButton';
import { Mark } from '../../components/Mark';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WarmFill } from '../../components/WarmFill';
import { useKeepReferralCode } from '../../hooks/useCarriedReferral';
import { useGo } from '../../hooks/useGo';
import { space } from '../../styles/theme';

export function Welcome({ route }) {
  const go = useGo();
  const isInFront = useIsFocused();
  useKeepReferralCode(route.params?.referral);
  const footer = (
    <>
      <Button label="Get started" kind="dark" onPress={() => go.to('SignUp')} />
      <Button label="Sign in" kind="outline" onPress={() => go.to('SignIn')} />
      <LinkButton
        label="I have an assessment link"
        variant="value"
        tone="deep"
        onPress={() => go.to('OpenLink')}
      />
    </>
  );
  return (
    <WarmFill direction="down" id="warm-ground" style={styles.ground}>
      {isInFront && <StatusBar style="dark" />}
      <Screen footer={footer}>
        <Column grow center gap="sm">
          <Mark size={118} onWarm />
          <Text
            variant="wordmark"
            tone="deep"
            role="heading"
            allowFontScaling={false}
            style={styles.wordmark}
          >
            Foothold
          </Text>
          <Text variant="section" tone="deep" center>
            Show what you can do
          </Text>
        </Column>
      </Screen>
    </WarmFill>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  wordmark: { marginTop: space.gap },
});
