import type { ReactElement } from 'react';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon, SPACING, Text, Touchable } from '../design-system';

const TABS = {
  Home: { icon: House, labelKey: 'tabs.home' },
  Sales: { icon: ReceiptText, labelKey: 'tabs.sales' },
  Performance: { icon: ChartColumn, labelKey: 'tabs.performance' },
  Account: { icon: Wallet, labelKey: 'tabs.account' },
} as const;

export type TabName = keyof typeof TABS;

const Container = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xxs}px;
`;

const Label = styled(Text)`
  letter-spacing: -0.3px;
`;

interface TabBarItemProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ name, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const { icon, labelKey } = TABS[name];
  const label = t(labelKey);
  const color = isSelected ? 'onAccent' : 'textSecondary';

  // As in the system tab bar, labels keep their size and iOS magnifies them on a long press.
  return (
    <Container
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
    >
      <Icon icon={icon} size={21} color={color} />
      <Label variant="badge" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Label>
    </Container>
  );
}
