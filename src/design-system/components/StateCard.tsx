import type { ReactElement } from 'react';
import { useIsLargeText } from '../behavior/useIsLargeText';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Card } from '../surfaces/Card';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import { Text } from './Text';

export interface StateContent {
  illustration?: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty or error state at half the height. With large text it leaves out the illustration. */
export function StateCard({
  illustration = 'empty',
  title,
  message,
  action,
}: StateContent): ReactElement {
  const isLargeText = useIsLargeText();
  const align = isLargeText ? 'center' : 'left';

  return (
    <Card gap="md" paddingY="md">
      <Row gap="md">
        {!isLargeText && <Illustration name={illustration} isSmall />}
        <Column flex gap="xxs">
          <Text role="heading" variant="rowTitle" align={align}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary" align={align}>
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button {...action} />}
    </Card>
  );
}
