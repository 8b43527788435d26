import type { ReactElement } from 'react';
import { Avatar } from '../../design-system';
import { useMerchant } from '../../hooks/session/useMerchant';

/** The initials of the signed-in person, or those of the shop for a company. */
export function MerchantAvatar({ isLarge }: { isLarge?: boolean }): ReactElement {
  const { taxType, legalName, tradeName } = useMerchant();
  const name = taxType === 'CPF' ? legalName : (tradeName ?? legalName);
  return <Avatar name={name} isLarge={isLarge} />;
}
