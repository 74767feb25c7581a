import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { StyleProp, ViewStyle } from 'react-native';
import type { SvgProps } from 'react-native-svg';

interface DrawingProps extends Omit<SvgProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The canvas of every drawing. It is decoration, so screen readers and taps pass it by. */
export const Drawing = ({ style, ...svgProps }: DrawingProps) => (
  <View aria-hidden style={[styles.decoration, style]}>
    <Svg fill="none" {...svgProps} />
  </View>
);

const styles = StyleSheet.create({ decoration: { pointerEvents: 'none' } });
