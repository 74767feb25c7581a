import { clsx } from 'clsx';
import { View } from 'react-native';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  color: string;
  className?: string;
}

/** A bar that repeats a figure written beside it, so screen readers skip it. */
export const Meter = ({ share, color, className }: MeterProps) => (
  <View
    aria-hidden
    className={clsx('h-2.5 min-w-10 overflow-hidden rounded-full bg-outline/30', className)}
  >
    <View
      className="h-full rounded-full"
      style={{ width: `${share * 100}%`, backgroundColor: color }}
    />
  </View>
);
