import countBy from 'lodash/countBy';

import { gameItemSchema, gameSchema, keepValid } from '@/domain/catalog';
import { findItemFault, MAX_GAMES_PER_LESSON } from '@/domain/lessonContent';

import { keepValidFields } from './validFields';

import type { Fault } from './fault';
import type { StoredCatalog } from './storedCatalog';

const findEmptyGames = ({ games, gameItems }: StoredCatalog): Fault[] => {
  const filledIds = new Set(gameItems.map(item => item.gameId));
  return games
    .filter(({ id }) => !filledIds.has(id))
    .map(({ id }) => ({
      collection: 'games',
      id,
      field: 'id',
      problem: 'no item has it as gameId',
    }));
};

const findCrowdedLessons = ({ games }: StoredCatalog): Fault[] =>
  Object.entries(countBy(keepValid(gameSchema, games), 'lessonId'))
    .filter(([, count]) => count > MAX_GAMES_PER_LESSON)
    .map(([id, count]) => ({
      collection: 'lessons',
      id,
      field: 'id',
      problem: `${count} games have it as lessonId, but the app plays only ${MAX_GAMES_PER_LESSON}`,
    }));

const findUnplayableItems = ({ games, gameItems }: StoredCatalog): Fault[] => {
  const kinds = new Map(keepValidFields(gameSchema, games).map(({ id, kind }) => [id, kind]));
  return keepValid(gameItemSchema, gameItems).flatMap(item => {
    const kind = kinds.get(item.gameId);
    const fault = kind && findItemFault(item, kind);
    return fault ? [{ collection: 'gameItems', id: item.id, ...fault }] : [];
  });
};

/** Games and items that the app would skip although their fields are valid. */
export const findGameFaults = (catalog: StoredCatalog): Fault[] => [
  ...findEmptyGames(catalog),
  ...findCrowdedLessons(catalog),
  ...findUnplayableItems(catalog),
];
