import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ICONS, type IconName } from './icons';
import { useColors } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, color = 'textSecondary', size = 24 }: IconProps): ReactElement {
  const colors = useColors();
  const LucideIcon = ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} />
    </View>
  );
}
