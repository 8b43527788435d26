import type { ReactElement, ReactNode } from 'react';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import { useIsLargeText } from '../behavior/useIsLargeText';
import { Icon, type IconComponent } from '../icons/Icon';
import { SIZES, type TextVariant, type Tone } from '../tokens';
import { Column, Row } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const Content = styled(Row)`
  min-height: ${SIZES.input}px;
  padding: 11px 0;
`;

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'isDisabled' | 'isDimmed'
> {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** Truncates the title. With large text, such a row gives the icon's width to the title. */
  numberOfLines?: number;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Stacked and aligned to the right: an amount, a badge, a control. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'rowTitle',
  subtitle,
  numberOfLines,
  icon,
  tone,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isIconHidden = useIsLargeText() && numberOfLines !== undefined;
  const titleColor =
    touchableProps.isDisabled && touchableProps.isDimmed === false ? 'placeholder' : 'text';
  const content = (
    <Content gap="md">
      {icon && !isIconHidden && <IconTile icon={icon} tone={tone} />}
      {leading}
      <Column flex gap="xxs">
        <Text variant={titleVariant} color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ? (
        <Column align="flex-end" gap="xxs">
          {trailing}
        </Column>
      ) : null}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </Content>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable {...touchableProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
