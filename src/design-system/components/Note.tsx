import type { ReactElement } from 'react';
import { useAnnouncement } from '../behavior/useAnnouncement';
import { Icon, type IconComponent } from '../icons/Icon';
import type { Tone } from '../tokens';
import { Column, Row } from './Flex';
import { WrappingText } from './Text';

interface NoteProps {
  icon?: IconComponent;
  tone?: Tone;
  align?: 'left' | 'center';
  children: string;
}

/** A line of small print: a hint, or an error that the screen reader announces. */
export function Note({
  icon,
  tone = 'neutral',
  align = 'left',
  children,
}: NoteProps): ReactElement {
  const isError = tone === 'error';
  useAnnouncement(isError ? children : undefined);

  return (
    <Row gap="xs" align="flex-start" justify={align === 'center' ? 'center' : 'flex-start'}>
      {icon && (
        <Column paddingY="xxs">
          <Icon icon={icon} size={14} color={tone} />
        </Column>
      )}
      <WrappingText
        role={isError ? 'alert' : undefined}
        variant="secondary"
        color={tone}
        align={align}
      >
        {children}
      </WrappingText>
    </Row>
  );
}
