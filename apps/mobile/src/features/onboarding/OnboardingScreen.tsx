import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useAppStores } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { Disclaimer } from '../../ui/Disclaimer';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';

const FEATURES = [
  { key: 'check', icon: 'search' },
  { key: 'log', icon: 'notebookPen' },
  { key: 'labs', icon: 'flaskConical' },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useAppStores();
  return (
    <Screen
      footer={
        <Button
          label={t('onboarding.accept')}
          onPress={() => settings.setState({ disclaimerAccepted: true })}
        />
      }
    >
      <View style={layout.row}>
        <Image source={require('../../../assets/icon.png')} style={styles.logo} />
        <Heading variant="title" style={layout.fill}>
          {t('common.appName')}
        </Heading>
      </View>
      <Text color="textSecondary">{t('onboarding.tagline')}</Text>
      <Disclaimer />
      {FEATURES.map(({ key, icon }) => (
        <View key={key} style={[layout.row, styles.feature]}>
          <Icon name={icon} color="primary" />
          <Text style={layout.fill}>{t(`onboarding.features.${key}`)}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 64, borderRadius: RADIUS.card },
  feature: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
