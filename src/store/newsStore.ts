import { create } from 'zustand';

/** A completion that the path has yet to show, by running its trail on to the next lesson. */
export const useNewsStore = create<{ completedLessonId: string | null }>(() => ({
  completedLessonId: null,
}));

export const clearNews = (): void => useNewsStore.setState({ completedLessonId: null });
