import { View } from 'react-native';

import { useHasLasted } from '@/hooks/useHasLasted';

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for a moment after it mounts. People new to phones often tap twice, and the
 * second tap must not land on what the first has opened.
 */
export const TapShield = () =>
  !useHasLasted(DOUBLE_TAP_MS) && <View collapsable={false} className="absolute inset-0" />;
