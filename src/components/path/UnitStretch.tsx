import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { COLORS, TRAIL_COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Meter } from '../common/Meter';

import type { PathUnit } from '@/domain/curriculum';
import type { Completion } from '@/domain/totals';
import type { ReactNode } from 'react';

interface UnitStretchProps {
  unit: PathUnit;
  completion: Completion;
  /** Day turns to night here, or night to day. */
  changesSky: boolean;
  /** The trail, where it passes behind the unit's sign. */
  trail: ReactNode;
}

export const UnitStretch = ({ unit, completion, changesSky, trail }: UnitStretchProps) => {
  const { t, titleOf } = useTranslator();
  const { ground, approach, card, text } = TRAIL_COLORS[unit.theme];

  return (
    <View
      testID={`unit-${unit.theme}`}
      className={clsx('px-4', changesSky ? 'pt-32' : trail ? 'pt-8' : 'pt-1')}
      style={{ backgroundColor: ground }}
    >
      {changesSky && <LinearGradient colors={approach} style={StyleSheet.absoluteFill} />}
      {trail}
      <View
        className="flex-row flex-wrap items-center gap-x-3 rounded-card px-4 py-2.5"
        style={{ backgroundColor: card }}
      >
        <View className="max-w-full flex-row items-center gap-2">
          <Icon name={unit.theme === 'sky' ? 'sunny' : 'moon'} size={20} color={COLORS.star} />
          <AppText role="heading" variant="label" color={text} className="shrink">
            {t('path.unit', { number: unit.number, title: titleOf(unit.titles) })}
          </AppText>
        </View>
        <View className="grow basis-28 flex-row items-center gap-2">
          <Meter share={completion.percent / 100} color={COLORS.success} className="grow" />
          <AppText variant="caption" confined color={text}>
            {t('common.outOf', { done: completion.done, total: completion.total })}
          </AppText>
        </View>
      </View>
    </View>
  );
};
