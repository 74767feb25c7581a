import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH } from '@/constants/theme';

/** The width of a screen's content, known without waiting for a layout pass. */
export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, COLUMN_WIDTH);
