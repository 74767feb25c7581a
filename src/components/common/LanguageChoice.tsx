import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { directionOf, UI_LANGUAGES } from '@/domain/language';
import { useTranslator } from '@/hooks/useTranslator';
import { LANGUAGE_NAMES } from '@/i18n/translate';
import { changePreferences } from '@/store/sessionStore';

import { AppText } from './AppText';
import { Directional } from './Directional';

export const LanguageChoice = ({ onChosen }: { onChosen?(): void }) => {
  const { t, language } = useTranslator();
  return (
    <View role="radiogroup" aria-label={t('common.language')}>
      {/* In a fixed order, so that a button does not jump away from under the finger. */}
      <Directional direction="rtl" className="flex-row flex-wrap gap-2">
        {UI_LANGUAGES.map(uiLanguage => {
          const isChosen = uiLanguage === language;
          return (
            <Pressable
              key={uiLanguage}
              role="radio"
              aria-checked={isChosen}
              testID={`language-${uiLanguage}`}
              onPress={() => {
                changePreferences({ uiLanguage });
                onChosen?.();
              }}
              className={clsx(
                'min-h-14 min-w-[30%] grow items-center justify-center rounded-card border-2 px-1 active:opacity-70',
                isChosen ? 'border-brand bg-brand-soft' : 'border-line bg-white'
              )}
            >
              <AppText
                variant="heading"
                color={isChosen ? COLORS.link : COLORS.ink}
                direction={directionOf(uiLanguage)}
              >
                {LANGUAGE_NAMES[uiLanguage]}
              </AppText>
            </Pressable>
          );
        })}
      </Directional>
    </View>
  );
};
