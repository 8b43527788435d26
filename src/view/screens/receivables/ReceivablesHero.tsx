import type { ReactElement } from 'react';
import { Amount, HeroCard, Skeleton, Text, TYPOGRAPHY } from '../../../design-system';

interface ReceivablesHeroProps {
  label: string;
  /** `undefined` while it loads. */
  amount: string | undefined;
  caption: string | undefined;
}

export function ReceivablesHero({ label, amount, caption }: ReceivablesHeroProps): ReactElement {
  return (
    <HeroCard gap="xxs">
      <Text variant="section" color="textSecondary">
        {label}
      </Text>
      {amount === undefined ? (
        <Skeleton width="70%" height={TYPOGRAPHY.amount.lineHeight} />
      ) : (
        <Amount color="accent">{amount}</Amount>
      )}
      {caption && (
        <Text variant="secondary" color="textSecondary">
          {caption}
        </Text>
      )}
    </HeroCard>
  );
}
