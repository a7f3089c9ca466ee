import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import type { IconName } from '../../types/icon';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative icon; the control around it carries the label. */
export default function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  return (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  );
}
