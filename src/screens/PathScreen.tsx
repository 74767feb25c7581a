import { useCallback } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { NoLessons } from '@/components/path/NoLessons';
import { Trail } from '@/components/path/Trail';
import { TRAIL_COLORS } from '@/constants/theme';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecordsInView } from '@/hooks/useRecordsInView';
import { useTranslator } from '@/hooks/useTranslator';
import { useVisit } from '@/hooks/useVisit';

import type { Step } from '@/domain/curriculum';
import type { ScreenProps } from '@/navigation/types';

export const PathScreen = ({ navigation, route }: ScreenProps<'Path'>) => {
  const { titleOf } = useTranslator();
  const catalog = useCatalog();
  const path = catalog.curriculum.courses[route.params.courseSlug];
  const records = useRecordsInView();
  const visit = useVisit();
  const open = useCallback(
    (step: Step) => navigation.navigate('Lesson', { lessonId: step.lesson.id }),
    [navigation]
  );

  // The sky carries on behind the header, and the last unit's ground below the last lesson.
  const backdrop = (
    <View
      className="absolute inset-0"
      style={{ backgroundColor: TRAIL_COLORS[path.units.at(-1)?.theme ?? 'sky'].ground }}
    >
      <View className="h-1/3" style={{ backgroundColor: TRAIL_COLORS.sky.ground }} />
    </View>
  );

  return (
    <Screen backdrop={backdrop}>
      <Header title={titleOf(path.titles)} guidance="path" />
      {path.steps.length === 0 && <NoLessons catalog={catalog} />}
      {/* Each visit gets a new trail, which opens at the lesson that is current by then. */}
      {path.steps.length > 0 && visit !== null && (
        <Trail key={visit} path={path} records={records} onOpen={open} />
      )}
    </Screen>
  );
};
