import { memo } from 'react';
import { View } from 'react-native';

import { completionOf } from '@/domain/totals';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useTranslator } from '@/hooks/useTranslator';

import { CourseHouse } from './CourseHouse';
import { Mascot } from '../art/Mascot';
import { Directional } from '../common/Directional';

import type { CourseSlug } from '@/domain/catalog';
import type { Curriculum } from '@/domain/curriculum';
import type { ProgressRecords } from '@/domain/progress';

const HOUSE_SHARE_OF_WIDTH = 0.41;

interface VillageMapProps {
  courses: Curriculum['courses'];
  records: ProgressRecords;
  onEnter(slug: CourseSlug): void;
}

/** Two columns, not fixed places, so that large text pushes houses apart and never over each other. */
export const VillageMap = memo(({ courses, records, onEnter }: VillageMapProps) => {
  const { direction } = useTranslator();
  const width = useColumnWidth() * HOUSE_SHARE_OF_WIDTH;

  const house = (slug: CourseSlug) => (
    <Directional direction={direction}>
      <CourseHouse
        course={courses[slug]}
        percent={completionOf(courses[slug].steps, records).percent}
        width={width}
        onPress={() => onEnter(slug)}
      />
    </Directional>
  );

  return (
    <Directional direction="ltr" className="grow flex-row gap-1 px-1 pb-1">
      <View className="flex-1">
        <View className="grow-[8]" />
        {house('math')}
        <View className="grow" />
        <View className="items-end">
          <Mascot mood="idle" size={width * 0.64} />
        </View>
        <View className="grow" />
      </View>
      <View className="flex-1">
        <View className="grow-[3]" />
        {house('quran')}
        <View className="grow-[2]" />
        {house('dari')}
        <View className="grow" />
      </View>
    </Directional>
  );
});
VillageMap.displayName = 'VillageMap';
