import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../behavior/useAnnouncement';
import { Icon, type IconComponent } from '../icons/Icon';
import { MAX_FONT_SCALE, TYPOGRAPHY, type Tone } from '../tokens';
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
  const { fontScale } = useWindowDimensions();
  const lineHeight = TYPOGRAPHY.secondary.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const isError = tone === 'error';
  useAnnouncement(isError ? children : undefined);

  return (
    <Row gap="xs" align="flex-start" justify={align === 'center' ? 'center' : 'flex-start'}>
      {icon && (
        <Column justify="center" style={{ height: lineHeight }}>
          <Icon icon={icon} size={14} color={tone} />
        </Column>
      )}
      <WrappingText
        role={isError ? 'alert' : undefined}
        variant="secondary"
        color={tone}
        align={icon ? 'left' : align}
      >
        {children}
      </WrappingText>
    </Row>
  );
}
