import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import { colors } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value from the theme. */
  color?: string;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = colors.text,
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
});
