import {
  collection,
  doc,
  getDoc,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import {
  byId,
  CATALOG_REVISION_PATH,
  courseSchema,
  forgivingUnitSchema,
  gameItemSchema,
  gameSchema,
  keepValid,
  lessonSchema,
  resourceSchema,
  type CatalogCollection,
} from '@/domain/catalog';
import { assembleGames } from '@/domain/lessonContent';
import { withDeadline } from '@/utils/deadline';

import { readPages } from './readPages';

import type { CatalogServer } from '../backend';
import type { FirebaseClients } from './clients';

/** Rules do not filter, so each list asks for no more than a learner may read. */
export const createCatalogServer = ({ firestore }: FirebaseClients): CatalogServer => {
  const list = (name: CatalogCollection, ...filters: QueryConstraint[]) =>
    readPages(query(collection(firestore, name), ...filters));

  const fetchGames = async (lessonId: string) => {
    const games = keepValid(gameSchema, await list('games', where('lessonId', '==', lessonId)));
    const items = await Promise.all(
      games.map(game => list('gameItems', where('gameId', '==', game.id)))
    );
    return assembleGames(games, keepValid(gameItemSchema, items.flat()));
  };

  return {
    async fetchRevision() {
      const stamp = await withDeadline(getDoc(doc(firestore, CATALOG_REVISION_PATH)));
      const revision: unknown = stamp.get('revision');
      return typeof revision === 'string' ? revision : null;
    },

    async fetchOutline() {
      const published = where('published', '==', true);
      const [courses, units, lessons] = await Promise.all([
        list('courses', published),
        list('units'),
        list('lessons', published),
      ]);
      return {
        courses: keepValid(courseSchema, courses),
        units: keepValid(forgivingUnitSchema, units),
        lessons: keepValid(lessonSchema, lessons),
      };
    },

    async fetchLessonContent(lessonId) {
      const [games, resources] = await Promise.all([
        fetchGames(lessonId),
        list('resources', where('lessonId', '==', lessonId)),
      ]);
      return { games, resources: keepValid(resourceSchema, resources).sort(byId) };
    },
  };
};
