import { COLORS, COURSE_COLORS } from '@/constants/theme';

export const KIND_LOOKS = {
  lesson: { icon: 'play', color: COLORS.brand },
  pdf: { icon: 'document-text', color: COURSE_COLORS.dari.main },
  image: { icon: 'image', color: COLORS.brand },
  audio: { icon: 'headset', color: COURSE_COLORS.quran.main },
} as const;

const CANCEL = {
  does: 'remove',
  testID: 'cancel-download',
  icon: 'close-circle',
  color: COLORS.muted,
  label: 'common.cancel',
} as const;

/** The one thing that can be done to a download in each state. */
export const DOWNLOAD_ACTIONS = {
  none: {
    does: 'start',
    testID: 'download',
    icon: 'download',
    color: COLORS.brand,
    label: 'downloads.download',
  },
  queued: CANCEL,
  downloading: CANCEL,
  done: {
    does: 'remove',
    testID: 'delete-download',
    icon: 'trash',
    color: COLORS.danger,
    label: 'downloads.delete',
  },
  failed: {
    does: 'start',
    testID: 'retry-download',
    icon: 'refresh',
    color: COLORS.brand,
    label: 'common.retry',
  },
} as const;
