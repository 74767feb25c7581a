import { useCallback } from 'react';
import { ScrollView, View } from 'react-native';

import { VillageScene } from '@/components/art/VillageScene';
import { Screen } from '@/components/common/Screen';
import { AccountPrompts } from '@/components/village/AccountPrompts';
import { ContinueButton } from '@/components/village/ContinueButton';
import { NothingToContinue } from '@/components/village/NothingToContinue';
import { VillageBar } from '@/components/village/VillageBar';
import { VillageMap } from '@/components/village/VillageMap';
import { totalScore } from '@/domain/totals';
import { stepToContinue } from '@/domain/unlocking';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecordsInView } from '@/hooks/useRecordsInView';

import type { CourseSlug } from '@/domain/catalog';
import type { ScreenProps } from '@/navigation/types';

export const VillageScreen = ({ navigation }: ScreenProps<'Village'>) => {
  const catalog = useCatalog();
  const { courses } = catalog.curriculum;
  const records = useRecordsInView();
  const step = stepToContinue(catalog.curriculum, records);
  const enter = useCallback(
    (courseSlug: CourseSlug) => navigation.navigate('Path', { courseSlug }),
    [navigation]
  );

  return (
    <Screen backdrop={<VillageScene />}>
      <ScrollView contentContainerClassName="grow">
        <VillageBar totalScore={totalScore(records)} />
        <VillageMap courses={courses} records={records} onEnter={enter} />
      </ScrollView>
      <View className="gap-2 px-4 pb-4 pt-1">
        <AccountPrompts />
        {step ? (
          <ContinueButton
            course={courses[step.courseSlug]}
            step={step}
            isFirstEver={records.size === 0}
            onPress={() => navigation.navigate('Lesson', { lessonId: step.lesson.id })}
          />
        ) : (
          <NothingToContinue catalog={catalog} />
        )}
      </View>
    </Screen>
  );
};
