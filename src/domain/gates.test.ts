import { buildCurriculum } from './curriculum';
import { admit } from './gates';
import { anOutline, aProfile, aRecord, recordsOf } from '../../tests/unit/builders';

const curriculum = buildCurriculum(anOutline('a', 'b'));

test.each([
  ['a', 'video', {}, 'available', null],
  ['a', 'games', {}, 'available', 'video'],
  ['a', 'games', {}, 'video_done', null],
  ['a', 'video', { provinceCode: null }, 'available', 'profile'],
  ['a', 'games', { age: null }, 'completed', 'profile'],
  ['b', 'video', {}, 'video_done', 'lock'],
  ['unknown', 'video', {}, 'completed', 'lock'],
])(
  "entering %s's %s with profile %p and lesson a %s meets %p",
  (lessonId, part, fields, state, barrier) => {
    const learner = {
      profile: { ...aProfile('me'), ...fields },
      records: recordsOf(aRecord('a', { state })),
    };
    expect(admit(lessonId, part, learner, curriculum).barrier).toBe(barrier);
  }
);
