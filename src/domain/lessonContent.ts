import { z } from 'zod/v3';

import {
  byId,
  byOrder,
  gameItemSchema,
  gameSchema,
  resourceSchema,
  type Game,
  type GameItem,
} from './catalog';

/** Bounds the size of a progress record, which lists its lesson's games. */
export const MAX_GAMES_PER_LESSON = 20;

const playableGameSchema = gameSchema.extend({ items: z.array(gameItemSchema).min(1) });

/** What is fetched when a lesson opens, and stored only with its download. */
export const lessonContentSchema = z.object({
  games: z.array(playableGameSchema),
  resources: z.array(resourceSchema),
});

export type PlayableGame = z.infer<typeof playableGameSchema>;
export type LessonContent = z.infer<typeof lessonContentSchema>;

interface ItemFault {
  field: keyof GameItem;
  problem: string;
}

/** Why a well-typed item still cannot be played in a game of this kind. */
export const findItemFault = (item: GameItem, kind: Game['kind']): ItemFault | undefined => {
  const optionIds = new Set(item.options.map(option => option.id));
  if (optionIds.size < item.options.length) {
    return { field: 'options', problem: 'two options share an id' };
  }
  if (!optionIds.has(item.correctOptionId)) {
    return { field: 'correctOptionId', problem: 'is not one of the options' };
  }
  const shown = kind === 'match_image' ? 'imagePath' : 'text';
  if (item.options.some(option => option[shown] === null)) {
    return { field: 'options', problem: `every option of a ${kind} game needs ${shown}` };
  }
  return undefined;
};

/** A lesson's games in order, each with its playable items. A game with none is left out. */
export const assembleGames = (games: readonly Game[], items: readonly GameItem[]): PlayableGame[] =>
  games
    .map(game => ({
      ...game,
      items: items
        .filter(item => item.gameId === game.id && !findItemFault(item, game.kind))
        .sort(byId),
    }))
    .filter(game => game.items.length > 0)
    .sort(byOrder)
    .slice(0, MAX_GAMES_PER_LESSON);

/** The sound and the pictures that an item needs in a game of this kind. */
export const itemMediaPaths = (item: GameItem, kind: Game['kind']): string[] =>
  [
    item.promptAudioPath,
    ...(kind === 'match_image' ? item.options.map(option => option.imagePath) : []),
  ].filter(path => path !== null);
