import { sampleCatalog } from '../../../dev/samples/catalog';
import {
  completedRecord,
  sampleCurriculum,
  watchedRecord,
} from '../../../dev/samples/sampleProgress';

const stepOf = lessonId => sampleCurriculum.stepsByLessonId.get(lessonId);

export const lessonOf = lessonId => stepOf(lessonId).lesson;
export const watched = (lessonId, seconds?) => watchedRecord(stepOf(lessonId), seconds);
export const completed = (lessonId, score = 100) => completedRecord(stepOf(lessonId), score);

/** Records that complete the first `count` lessons of a course. */
export const completedUpTo = (count, slug = 'dari') =>
  Array.from({ length: count }, (_, index) => completed(`${slug}-${index + 1}`));

export const itemsOf = gameId => sampleCatalog.gameItems.filter(item => item.gameId === gameId);

export const resourceOf = (lessonId, kind) =>
  sampleCatalog.resources.find(each => each.lessonId === lessonId && each.kind === kind);
