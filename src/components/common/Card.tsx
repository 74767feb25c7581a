import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

export const Card = ({ className, ...viewProps }: ViewProps) => (
  <View {...viewProps} className={clsx('rounded-card bg-white shadow-card', className)} />
);
