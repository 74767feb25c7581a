import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { GRADIENT } from '@/constants/theme';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** The app's blue, filling its parent. */
export const Gradient = () => (
  <LinearGradient colors={GRADIENT} start={START} end={END} style={StyleSheet.absoluteFill} />
);
