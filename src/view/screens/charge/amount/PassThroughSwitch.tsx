import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  SPACING,
  SwitchRow,
  SwitchTrack,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../../design-system';

const StackedSwitch = styled(Touchable)`
  align-items: flex-end;
  gap: ${SPACING.xxs}px;
  max-width: 45%;
  padding: ${SPACING.xxs}px 0;
`;

interface PassThroughSwitchProps {
  value: boolean;
  /** Puts a short label above the switch, to share a row. */
  isCompact: boolean;
  onChange: (value: boolean) => void;
}

export function PassThroughSwitch({
  value,
  isCompact,
  onChange,
}: PassThroughSwitchProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  if (!isCompact) {
    return (
      <SwitchRow
        title={t(isLargeText ? 'charge.amount.passThroughShort' : 'charge.amount.passThrough')}
        titleVariant="body"
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <StackedSwitch role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Text variant="secondary" align="right">
        {t('charge.amount.passThroughShort')}
      </Text>
      <SwitchTrack isOn={value} />
    </StackedSwitch>
  );
}
