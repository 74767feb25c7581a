import { blankProfile } from '@/domain/profile';
import { startProgress } from '@/domain/progress';

export const titled = title => ({ fa: title, ps: title, en: title });

export const aCourse = (slug, fields?) => ({
  id: slug,
  slug,
  titles: titled(slug),
  houseImageUrl: null,
  order: 1,
  published: true,
  ...fields,
});

export const aUnit = (id, fields?) => ({
  id,
  courseId: 'dari',
  order: 1,
  theme: null,
  titles: titled(id),
  ...fields,
});

export const aLesson = (id, fields?) => ({
  id,
  unitId: 'unit',
  order: 1,
  titles: titled(id),
  videoPath: `${id}.mp4`,
  videoBytes: 1000,
  durationSec: 30,
  published: true,
  ...fields,
});

/** One Dari unit with these lessons, in this order. */
export const anOutline = (...lessonIds) => ({
  courses: [aCourse('dari')],
  units: [aUnit('unit')],
  lessons: lessonIds.map((id, order) => aLesson(id, { order })),
});

export const aGame = (id, fields?) => ({
  id,
  lessonId: 'a',
  kind: 'listen_choose',
  order: 1,
  passScore: 60,
  ...fields,
});

export const anItem = (id, fields?) => ({
  id,
  gameId: 'game',
  promptText: 'آب',
  promptAudioPath: `${id}.mp3`,
  options: ['yes', 'no'].map(name => ({ id: name, text: name, imagePath: `${name}.webp` })),
  correctOptionId: 'yes',
  ...fields,
});

export const aProfile = (id, phone = null) => ({
  ...blankProfile({ id, phone }, { uiLanguage: 'en', audioMuted: false }, 0),
  displayName: 'Learner',
  age: 12,
  provinceCode: 'AF-KAB',
});

export const aRecord = (lessonId, fields?) => ({
  ...startProgress({ profileId: 'me', lessonId, courseSlug: 'dari' }, 0),
  ...fields,
});

export const recordsOf = (...records) => new Map(records.map(record => [record.lessonId, record]));
