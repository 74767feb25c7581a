import { Platform, View, type ViewProps } from 'react-native';

import type { Direction } from '@/domain/language';

interface DirectionalProps extends Omit<ViewProps, 'style'> {
  direction: Direction;
}

/** Sets the direction of all inside at once, where `I18nManager` would need a restart. */
export const Directional = ({ direction, ...viewProps }: DirectionalProps) => (
  <View
    {...viewProps}
    {...(Platform.OS === 'web' ? { dir: direction } : { style: { direction } })}
  />
);
