import { View } from 'react-native';

import { HudhudPortrait } from '@/components/common/Hudhud';
import { Spinner } from '@/components/common/Spinner';
import { COLORS } from '@/constants/theme';

/** Has no text, since it shows before the fonts and the language are known. */
export const SplashScreen = () => (
  <View testID="splash" className="flex-1 justify-center gap-8 bg-brand">
    <HudhudPortrait mood="idle" />
    <Spinner color={COLORS.white} />
  </View>
);
