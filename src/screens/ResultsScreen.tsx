import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ResultsHero } from '@/components/results/ResultsHero';
import { WhatIsNext } from '@/components/results/WhatIsNext';
import { passes } from '@/domain/learning';
import { nextMoveAfter } from '@/domain/nextMove';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecordsInView } from '@/hooks/useRecordsInView';
import { useTranslator } from '@/hooks/useTranslator';

import type { ScreenProps } from '@/navigation/types';

export const ResultsScreen = ({ navigation, route }: ScreenProps<'Results'>) => {
  const { lessonId, courseSlug, games, attempt } = route.params;
  const { t } = useTranslator();
  const records = useRecordsInView();
  const course = useCatalog().curriculum.courses[courseSlug];

  const failedGame = attempt && !passes(attempt.score, attempt.game) ? attempt.game : undefined;
  const move = nextMoveAfter(
    { lessonId, games, failedGame, isReplay: attempt?.isReplay },
    course,
    records
  );

  // After "Continue" there is no path beneath the lesson to go back to.
  const backToPath = () => {
    navigation.popToTop();
    navigation.navigate('Path', { courseSlug });
  };

  const mainAction = (): Omit<ButtonProps, 'variant'> => {
    switch (move.kind) {
      case 'tryAgain':
      case 'nextGame':
        return {
          icon: move.kind === 'tryAgain' ? 'refresh' : 'game-controller',
          label: t(`results.${move.kind}`),
          onPress: () => navigation.replace('Game', { lessonId, games, game: move.game }),
        };
      case 'nextLesson':
        return {
          icon: 'play',
          label: t('results.nextLesson'),
          onPress() {
            navigation.pop();
            navigation.replace('Lesson', { lessonId: move.step.lesson.id });
          },
        };
      case 'courseDone':
        return { icon: 'home', label: t('common.toVillage'), onPress: navigation.popToTop };
    }
  };

  return (
    <Screen layout="hero">
      <ScrollView contentContainerClassName="grow">
        <ResultsHero
          attempt={attempt}
          isPassed={!failedGame}
          isCourseDone={move.kind === 'courseDone'}
        />
        <WhatIsNext move={move} course={course} />
      </ScrollView>
      <View className="gap-2 px-4 pb-2 pt-1">
        <Button testID="go-on" {...mainAction()} />
        {attempt && attempt.missedItemIds.length > 0 && (
          <Button
            testID="practise"
            variant="plain"
            icon="repeat"
            label={t('results.practise', { count: attempt.missedItemIds.length })}
            onPress={() =>
              navigation.navigate('Game', {
                lessonId,
                games,
                game: attempt.game,
                practiceItemIds: attempt.missedItemIds,
              })
            }
          />
        )}
        <Button
          testID="back-to-path"
          variant="quiet"
          icon="trail-sign"
          label={t('results.backToPath')}
          onPress={backToPath}
        />
      </View>
    </Screen>
  );
};
