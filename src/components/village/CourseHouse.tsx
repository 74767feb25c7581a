import { useState } from 'react';
import { Image, Pressable, View } from 'react-native';

import { COLORS, COURSE_COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { House, HOUSE_ASPECT } from '../art/House';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Meter } from '../common/Meter';

import type { CoursePath } from '@/domain/curriculum';

interface CourseHouseProps {
  course: CoursePath;
  percent: number;
  width: number;
  onPress(): void;
}

export const CourseHouse = ({ course, percent, width, onPress }: CourseHouseProps) => {
  const { titleOf, formatList, formatPercent } = useTranslator();
  const { slug, titles, houseImageUrl } = course;
  // The drawing stands in until an editor's picture has loaded, and so also when offline.
  const [loadedUrl, setLoadedUrl] = useState<string>();

  return (
    <Pressable
      role="button"
      aria-label={formatList(titleOf(titles), formatPercent(percent))}
      testID={`house-${slug}`}
      onPress={onPress}
      className="max-w-full items-center self-center active:opacity-70"
    >
      <View style={{ width, height: width * HOUSE_ASPECT }}>
        {loadedUrl !== houseImageUrl && <House slug={slug} width={width} />}
        {houseImageUrl !== null && (
          <Image
            aria-hidden
            source={{ uri: houseImageUrl }}
            resizeMode="contain"
            onLoad={() => setLoadedUrl(houseImageUrl)}
            className="absolute inset-0"
          />
        )}
      </View>
      <Card className="-mt-1 min-w-32 max-w-full px-3 py-1">
        <AppText variant="label" confined color={COURSE_COLORS[slug].text} centered>
          {titleOf(titles)}
        </AppText>
        <View className="flex-row items-center gap-2">
          <Meter share={percent / 100} color={COURSE_COLORS[slug].main} className="grow" />
          <AppText variant="caption" color={COLORS.muted}>
            {formatPercent(percent)}
          </AppText>
        </View>
      </Card>
    </Pressable>
  );
};
