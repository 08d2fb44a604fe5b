import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { colors } from '@/theme/theme';

type IoniconName = keyof typeof Ionicons.glyphMap;

/** Use an Ionicons outline glyph, and a MaterialCommunityIcons one only where Ionicons has none. */
export type IconName = IoniconName | keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

function isIoniconName(name: IconName): name is IoniconName {
  return name in Ionicons.glyphMap;
}

export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactNode {
  return isIoniconName(name) ? (
    <Ionicons aria-hidden name={name} size={size} color={color} />
  ) : (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
  );
}
