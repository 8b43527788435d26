import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Screen, Text, useIsCompactHeight } from '../../../design-system';
import { OwnRecoveryBanner } from '../../elements/OwnRecoveryBanner';
import { WelcomeArtwork } from './WelcomeArtwork';

// Keeps each sentence of the headline on one line at 360 points.
const MAX_HEADLINE_SCALE = 1.15;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const headlineVariant = useIsCompactHeight() ? 'title' : 'display';

  return (
    <Screen
      width="form"
      isCentered
      banner={<OwnRecoveryBanner />}
      footer={
        <>
          <Button label={t('welcome.register')} onPress={() => navigation.navigate('Register')} />
          <Button
            label={t('welcome.signIn')}
            variant="text"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <WelcomeArtwork />
      <Column gap="sm" paddingY="sm">
        <Column accessible role="heading">
          <Text variant={headlineVariant} maxFontSizeMultiplier={MAX_HEADLINE_SCALE} align="center">
            {t('welcome.headline')}
          </Text>
          <Text
            variant={headlineVariant}
            maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
            color="accentBright"
            align="center"
          >
            {t('welcome.headlineAccent')}
          </Text>
        </Column>
        <Column paddingX="lg">
          <Text variant="bodyLarge" color="textSecondary" align="center">
            {t('welcome.description')}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
