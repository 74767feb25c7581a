import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { admit, type Admission, type LessonPart } from '@/domain/gates';
import { useCatalogStore } from '@/store/catalogStore';
import { useLearnerStore } from '@/store/learnerStore';
import { startLesson } from '@/store/progressActions';

import type { Step } from '@/domain/curriculum';
import type { Navigation } from '@/navigation/types';

const askToEnter = (lessonId: string, part: LessonPart): Admission => {
  const { learner, records } = useLearnerStore.getState();
  if (!learner) return { barrier: 'lock' };
  return admit(
    lessonId,
    part,
    { profile: learner.profile, records },
    useCatalogStore.getState().curriculum
  );
};

/**
 * Checks the gates as a screen opens, so that no route goes round them, and redirects if one is
 * shut. Whoever is let in may finish, even if an editor changes the lesson meanwhile.
 */
export const useGate = (lessonId: string, part: LessonPart): Step | undefined => {
  const navigation = useNavigation<Navigation>();
  const [{ barrier, step }] = useState(() => askToEnter(lessonId, part));

  useEffect(() => {
    if (step) void startLesson(step);
    else if (barrier === 'profile') navigation.replace('Profile', { lessonId });
    else if (barrier === 'video') navigation.replace('Lesson', { lessonId });
    else navigation.goBack();
  }, [barrier, lessonId, navigation, step]);

  return step;
};
