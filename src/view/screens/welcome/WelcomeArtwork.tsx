import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { ThemeProvider } from 'styled-components/native';
import { Card, GoldCard, HeroCard, ListRow, Logo, Text, THEMES } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';

const PICTURED_SALE_CENTS = 18_990;

const Frame = styled(HeroCard)`
  flex-grow: 1;
  min-height: 300px;
  max-height: 560px;
`;

export function WelcomeArtwork(): ReactElement {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatters();

  return (
    <Frame justify="space-between">
      <GoldCard />
      <Logo />
      <ThemeProvider theme={THEMES.light}>
        <Card aria-hidden paddingX="md" paddingY="none">
          <ListRow
            icon={Check}
            title={t('welcome.artworkTitle')}
            titleVariant="bodyStrong"
            subtitle={t('welcome.artworkSubtitle')}
            trailing={
              <Text variant="bodyStrong" color="success">
                {formatSignedMoney(PICTURED_SALE_CENTS)}
              </Text>
            }
          />
        </Card>
      </ThemeProvider>
    </Frame>
  );
}
