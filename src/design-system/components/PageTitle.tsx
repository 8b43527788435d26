import type { ReactElement } from 'react';
import { Column } from './Flex';
import { Text, type TextProps } from './Text';

interface PageTitleProps {
  title: string;
  description?: string;
  align?: TextProps['align'];
}

export function PageTitle({ title, description, align }: PageTitleProps): ReactElement {
  return (
    <Column gap="xs" paddingX="xs" paddingY="sm">
      <Text role="heading" variant="title" align={align}>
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
