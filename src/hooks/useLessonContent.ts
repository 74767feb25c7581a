import { useQuery } from '@tanstack/react-query';

import { useCatalogStore } from '@/store/catalogStore';
import { selectDownload, useDownloadsStore } from '@/store/downloadsStore';

import { useIsOnline } from './useDeviceState';
import { useServices } from './useServices';

import type { LessonContent } from '@/domain/lessonContent';

export const LESSON_CONTENT_KEY = 'lessonContent';

/** A lesson's games and resources. `content` is undefined until they are known. */
export const useLessonContent = (lessonId: string) => {
  const { connect } = useServices();
  const isOnline = useIsOnline();
  const revision = useCatalogStore(state => state.revision);
  const stored = useDownloadsStore(
    state => selectDownload({ kind: 'lesson', id: lessonId })(state)?.content
  );
  const isStoredCurrent = revision !== null && stored?.revision === revision;

  const { data, isFetching, refetch } = useQuery({
    queryKey: [LESSON_CONTENT_KEY, lessonId],
    queryFn: async () => (await connect()).fetchLessonContent(lessonId),
    enabled: !isStoredCurrent,
    // A new catalog revision is what makes it stale.
    staleTime: Infinity,
  });

  // Offline, only the downloaded games have their pictures and sounds.
  const content: LessonContent | undefined =
    isStoredCurrent || !isOnline ? (stored ?? data) : (data ?? stored ?? undefined);
  return {
    content,
    /** False for a download's copy that the server may be about to correct. */
    isCurrent: isStoredCurrent || !isOnline || data !== undefined,
    hasFailed: !content && isOnline && !isFetching,
    retry: () => void refetch(),
  };
};
