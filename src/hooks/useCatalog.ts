import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { refreshCatalog } from '@/services/catalog';
import { useCatalogStore } from '@/store/catalogStore';
import { whenIdle } from '@/utils/whenIdle';

import { LESSON_CONTENT_KEY } from './useLessonContent';
import { useServices } from './useServices';

/** The stored catalog at once, checked against the server whenever the screen comes into view. */
export const useCatalog = () => {
  const { connect } = useServices();
  const { curriculum, isKnown } = useCatalogStore();

  const check = useQuery({
    queryKey: ['catalog'],
    enabled: useIsFocused(),
    queryFn: async ({ client }) => {
      await whenIdle();
      const hasChanged = await refreshCatalog(await connect());
      if (hasChanged) void client.invalidateQueries({ queryKey: [LESSON_CONTENT_KEY] });
      return hasChanged;
    },
  });

  return {
    curriculum,
    isKnown,
    isFirstLoad: !isKnown && check.isFetching,
    retry: () => void check.refetch(),
  };
};

export type CatalogView = ReturnType<typeof useCatalog>;
