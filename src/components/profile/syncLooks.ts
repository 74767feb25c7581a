import { COLORS } from '@/constants/theme';

export const SYNC_LOOKS = {
  saved: { icon: 'cloud-done', color: COLORS.success },
  waiting: { icon: 'cloud-upload', color: COLORS.caution },
} as const;
