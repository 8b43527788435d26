import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'titleVariant' | 'subtitle' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch: the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack isOn={value} />}
    />
  );
}
