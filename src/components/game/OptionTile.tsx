import { clsx } from 'clsx';
import { Image, type ImageRef } from 'expo-image';
import { memo, useContext } from 'react';
import { Pressable, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { ChoiceContext } from './ChoiceContext';
import { TaughtText } from './TaughtText';
import { Icon } from '../common/Icon';
import { Motion } from '../common/Motion';

import type { GameOption } from '@/domain/catalog';

const MARKS = {
  right: {
    frame: 'border-success bg-success-soft',
    icon: 'checkmark-circle',
    color: COLORS.success,
    move: 'pop',
  },
  wrong: {
    frame: 'border-danger bg-danger-soft',
    icon: 'close-circle',
    color: COLORS.danger,
    move: 'shake',
  },
} as const;

const GROW = { flexGrow: 1 };
const PICTURE = { position: 'absolute', width: '80%', height: '80%' } as const;

const Picture = memo(({ source }: { source: ImageRef }) => (
  <Image source={source} accessibilityLabel="" contentFit="contain" style={PICTURE} />
));
Picture.displayName = 'Picture';

interface OptionTileProps {
  option: GameOption;
  /** From 1. It names a picture that has no text. */
  place: number;
  picture: ImageRef | null | undefined;
  isRight: boolean;
  onChoose(optionId: string): void;
}

export const OptionTile = ({ option, place, picture, isRight, onChoose }: OptionTileProps) => {
  const { t, formatList } = useTranslator();
  const chosenId = useContext(ChoiceContext);
  const isAnswered = chosenId !== null;
  const isChosen = chosenId === option.id;
  const verdict = isRight ? 'right' : 'wrong';
  const mark = isChosen || (isAnswered && isRight) ? MARKS[verdict] : undefined;
  const name = option.text ?? t('game.picture', { number: place });

  return (
    <Motion move={mark?.move} style={GROW}>
      <Pressable
        role="button"
        aria-label={formatList(name, mark && t(`game.${verdict}Answer`))}
        testID={`option-${option.id}`}
        // Disabling the tapped tile would throw a keyboard's or screen reader's focus off it.
        disabled={isAnswered && !isChosen}
        onPress={() => onChoose(option.id)}
        className={clsx(
          'min-h-24 grow items-center justify-center rounded-card border-[3px] active:opacity-70',
          mark?.frame ?? 'border-line bg-white',
          isAnswered && !mark && 'opacity-50'
        )}
      >
        {picture ? <Picture source={picture} /> : <TaughtText place="option">{name}</TaughtText>}
        {mark && (
          <View className="absolute end-1 top-1">
            <Icon name={mark.icon} size={30} color={mark.color} />
          </View>
        )}
      </Pressable>
    </Motion>
  );
};
