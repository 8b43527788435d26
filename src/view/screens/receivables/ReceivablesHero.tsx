import type { ReactElement } from 'react';
import { Amount, HeroCard, Text, TextSkeleton } from '../../../design-system';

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
        <TextSkeleton variant="amount" width="70%" />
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
