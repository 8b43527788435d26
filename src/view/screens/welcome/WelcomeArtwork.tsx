import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { ThemeProvider } from 'styled-components/native';
import {
  Card,
  Column,
  GoldCard,
  HeroCard,
  IconTile,
  Logo,
  Row,
  Text,
  THEMES,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';

const PICTURED_SALE_CENTS = 18_990;

const Frame = styled(HeroCard)`
  flex-grow: 1;
  min-height: 260px;
  max-height: 560px;
`;

// Part of a picture, so it does not follow the system's text size.
const PictureText = styled(Text).attrs({ allowFontScaling: false })``;

export function WelcomeArtwork(): ReactElement {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatters();

  return (
    <Frame justify="space-between">
      <GoldCard />
      <Logo />
      <ThemeProvider theme={THEMES.light}>
        <Card aria-hidden padding="md">
          <Row gap="md">
            <IconTile icon={Check} />
            <Column flex gap="xxs">
              <PictureText variant="bodyStrong">{t('welcome.artworkTitle')}</PictureText>
              <PictureText variant="secondary" color="textSecondary">
                {t('welcome.artworkSubtitle')}
              </PictureText>
            </Column>
            <PictureText variant="bodyStrong" color="success">
              {formatSignedMoney(PICTURED_SALE_CENTS)}
            </PictureText>
          </Row>
        </Card>
      </ThemeProvider>
    </Frame>
  );
}
