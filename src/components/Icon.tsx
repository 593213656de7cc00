import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {name: IconName; size?: number; tone?: Tone};

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Glyph({name, size = 24, tone = 'link'}: Props) {
  return <MaterialDesignIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
