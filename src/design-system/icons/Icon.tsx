import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorRole } from '../tokens';

/** A Lucide icon, imported by its own path so that the bundle holds only the icons in use. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorRole;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}
