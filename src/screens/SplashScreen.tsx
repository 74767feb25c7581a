import { Platform, View } from 'react-native';

import { HudhudPortrait } from '@/components/common/Hudhud';
import { Spinner } from '@/components/common/Spinner';
import { COLORS } from '@/constants/theme';
import { useHasLasted } from '@/hooks/useHasLasted';

const QUICK_START_MS = 150;

/** Has no text, since it shows before the fonts and the language are known. */
export const SplashScreen = () => {
  // A phone's own splash has Hudhud up already. In a browser he would only delay a quick start.
  const showsMascot = useHasLasted(QUICK_START_MS) || Platform.OS !== 'web';
  return (
    <View testID="splash" className="flex-1 justify-center gap-8 bg-brand">
      {showsMascot && (
        <>
          <HudhudPortrait mood="idle" />
          <Spinner color={COLORS.white} />
        </>
      )}
    </View>
  );
};
