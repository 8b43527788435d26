import type { ReactElement } from 'react';
import { useIsCompactHeight } from '../behavior/useIsCompactHeight';
import { Column } from './Flex';
import { Text, type TextProps } from './Text';

interface PageTitleProps {
  title: string;
  description?: string;
  align?: TextProps['align'];
}

export function PageTitle({ title, description, align }: PageTitleProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();

  return (
    <Column gap="xs" paddingX="xs" paddingY={isCompactHeight ? 'xxs' : 'sm'}>
      <Text role="heading" variant={isCompactHeight ? 'heading' : 'title'} align={align}>
        {title}
      </Text>
      {description ? (
        <Text variant="bodyLarge" color="textSecondary" align={align}>
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
