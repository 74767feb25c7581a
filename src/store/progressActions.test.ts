import { buildCurriculum } from '@/domain/curriculum';
import { stepToContinue } from '@/domain/unlocking';

import { useLearnerStore } from './learnerStore';
import { startLesson } from './progressActions';
import { openSession } from './sessionStore';
import { anOutline, aProfile } from '../../tests/unit/builders';

test('a lesson started after the clock was set back is still the one to continue', async () => {
  const curriculum = buildCurriculum(anOutline('a', 'b'));
  const [first, second] = curriculum.courses.dari.steps;
  await openSession(aProfile('guest'));
  await startLesson(first);
  jest.spyOn(Date, 'now').mockReturnValue(1000);
  await startLesson(second);
  expect(stepToContinue(curriculum, useLearnerStore.getState().records)).toBe(second);
});
