import { View } from 'react-native';

import { House } from '@/components/art/House';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Gradient } from '@/components/common/Gradient';
import { Header } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { Meter } from '@/components/common/Meter';
import { Row } from '@/components/common/Row';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { VillageButton } from '@/components/common/VillageButton';
import { COLORS, COURSE_COLORS } from '@/constants/theme';
import { completionOf, courseScore, lastActiveAt, totalScore } from '@/domain/totals';
import { useRecordsInView } from '@/hooks/useRecordsInView';
import { useTranslator } from '@/hooks/useTranslator';
import { formatDate } from '@/i18n/formatDate';
import { useCatalogStore } from '@/store/catalogStore';

import type { CoursePath } from '@/domain/curriculum';
import type { ProgressRecords } from '@/domain/progress';
import type { ScreenProps } from '@/navigation/types';

const CourseCard = ({ course, records }: { course: CoursePath; records: ProgressRecords }) => {
  const { t, titleOf } = useTranslator();
  const { slug, titles, steps } = course;
  const { done, total, percent } = completionOf(steps, records);
  return (
    <Card testID={`progress-${slug}`} className="flex-row items-center gap-3 p-3">
      <House slug={slug} width={56} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="label" confined color={COURSE_COLORS[slug].text}>
            {titleOf(titles)}
          </AppText>
          <AppText variant="tag">
            {t('progress.score', { score: courseScore(slug, records) })}
          </AppText>
        </View>
        <Meter share={percent / 100} color={COURSE_COLORS[slug].main} />
        <AppText variant="caption" color={COLORS.muted}>
          {t('progress.lessonsDone', { done, total })}
        </AppText>
      </View>
    </Card>
  );
};

export const ProgressScreen = ({ navigation }: ScreenProps<'Progress'>) => {
  const { t, language, formatNumber } = useTranslator();
  const records = useRecordsInView();
  const courses = useCatalogStore(state => state.curriculum.courses);
  const activeAt = lastActiveAt(records);

  return (
    <Screen>
      <Header title={t('progress.title')} guidance="progress" />
      <ScreenBody>
        <View className="items-center overflow-hidden rounded-card bg-brand p-4">
          <Gradient />
          <View className="flex-row flex-wrap items-center justify-center gap-x-3">
            <Icon name="trophy" size={44} color={COLORS.star} />
            <AppText testID="score" variant="score" color={COLORS.white}>
              {formatNumber(totalScore(records))}
            </AppText>
          </View>
          <AppText color={COLORS.white}>{t('progress.totalScore')}</AppText>
        </View>
        <View className="grow gap-3">
          {Object.values(courses).map(course => (
            <CourseCard key={course.slug} course={course} records={records} />
          ))}
          <Row
            testID="last-active"
            icon="calendar"
            title={
              activeAt === undefined
                ? t('progress.notStarted')
                : t('progress.lastActive', { date: formatDate(language, activeAt) })
            }
          />
        </View>
        <VillageButton onPress={navigation.goBack} />
      </ScreenBody>
    </Screen>
  );
};
