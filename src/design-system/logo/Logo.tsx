import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Row } from '../components/Flex';
import { Text } from '../components/Text';
import { FONTS } from '../tokens';
import { CoinMark } from './CoinMark';

/** The coin and the wordmark. `size` is the height. */
export function Logo({ size = 36 }: { size?: number }): ReactElement {
  const { isDark } = useTheme();

  return (
    <Row accessible role="img" aria-label="Tilim" style={{ gap: size * 0.18 }}>
      <CoinMark size={size} />
      <Text
        color={isDark ? 'text' : 'accent'}
        allowFontScaling={false}
        style={{ fontFamily: FONTS.extraBold, fontSize: size * 0.72, lineHeight: size }}
      >
        tilim
      </Text>
    </Row>
  );
}
