import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { loadItemMedia, type ItemMedia } from '@/services/media/itemMedia';
import { MissingMediaError } from '@/services/media/mediaStore';

import { useServices } from './useServices';

import type { Game, GameItem, Lesson } from '@/domain/catalog';

/** Loads an item's sound and pictures. `onMissing` is for files that the host does not have. */
export const useItemMedia = (
  lesson: Lesson,
  game: Game,
  item: GameItem,
  onMissing: (itemId: string) => void
) => {
  const services = useServices();
  const [media, setMedia] = useState<ItemMedia>();
  const [hasFailed, setHasFailed] = useState(false);
  const retry = useCallback(() => setHasFailed(false), []);

  useEffect(() => {
    if (hasFailed) return onlineManager.subscribe(retry);

    const loading = loadItemMedia(services, lesson, game, item).catch((error: unknown) => {
      if (error instanceof MissingMediaError) onMissing(item.id);
      else setHasFailed(true);
      return undefined;
    });
    void loading.then(setMedia);
    return () => void loading.then(loaded => loaded?.prompt?.release());
  }, [game, hasFailed, item, lesson, onMissing, retry, services]);

  return { media, hasFailed, retry };
};
