import chunk from 'lodash/chunk';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { useItemMedia } from '@/hooks/useItemMedia';
import { useTranslator } from '@/hooks/useTranslator';

import { OptionTile } from './OptionTile';
import { Prompt } from './Prompt';
import { EmptyState } from '../common/EmptyState';
import { RetryButton } from '../common/RetryButton';
import { Waiting } from '../common/Spinner';

import type { Game, GameItem, Lesson } from '@/domain/catalog';

interface QuestionProps {
  lesson: Lesson;
  game: Game;
  item: GameItem;
  /** The next question is mounted unseen, so that its files are ready when its turn comes. */
  isShown: boolean;
  onChoose(optionId: string): void;
  onMissing(itemId: string): void;
}

export const Question = memo(
  ({ lesson, game, item, isShown, onChoose, onMissing }: QuestionProps) => {
    const { t } = useTranslator();
    const { media, hasFailed, retry } = useItemMedia(lesson, game, item, onMissing);

    if (!isShown) return null;
    if (hasFailed) {
      return (
        <EmptyState title={t('game.itemFailed')}>
          <RetryButton onPress={retry} />
        </EmptyState>
      );
    }
    if (!media) return <Waiting />;

    return (
      <ScrollView testID={`item-${item.id}`} contentContainerClassName="grow gap-3 px-4 pb-3 pt-1">
        <Prompt kind={game.kind} item={item} sound={media.prompt} />
        {chunk(item.options, 2).map((pair, row) => (
          <View key={row} className="-mx-1.5 max-h-[300px] grow-[5] flex-row justify-center">
            {pair.map(option => (
              <View key={option.id} className="w-1/2 px-1.5">
                <OptionTile
                  option={option}
                  place={item.options.indexOf(option) + 1}
                  picture={media.picturesByOptionId.get(option.id)}
                  isRight={option.id === item.correctOptionId}
                  onChoose={onChoose}
                />
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    );
  }
);
Question.displayName = 'Question';
