import { View } from 'react-native';

import { COLORS, COURSE_COLORS, TRAIL_COLORS } from '@/constants/theme';

import { Icon } from '../common/Icon';

import type { CourseSlug, UnitTheme } from '@/domain/catalog';

export type NodeState = 'locked' | 'available' | 'completed';

const ICONS = {
  locked: 'lock-closed',
  opening: 'lock-open',
  available: 'play',
  completed: 'checkmark-circle',
} as const;
const EDGE_DEPTH = 5;

interface NodeDiscProps {
  state: keyof typeof ICONS;
  courseSlug: CourseSlug;
  theme: UnitTheme;
  size: number;
}

const paintOf = ({ state, courseSlug, theme }: NodeDiscProps) => {
  if (state === 'completed')
    return { main: COLORS.success, edge: COLORS['success-edge'], icon: COLORS.white };
  if (state === 'available') return { ...COURSE_COLORS[courseSlug], icon: COLORS.white };
  return TRAIL_COLORS[theme].lock;
};

export const NodeDisc = (props: NodeDiscProps) => {
  const { state, size } = props;
  const paint = paintOf(props);
  return (
    <View
      className="rounded-full"
      style={{ width: size, paddingBottom: EDGE_DEPTH, backgroundColor: paint.edge }}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{ height: size, backgroundColor: paint.main }}
      >
        <Icon name={ICONS[state]} size={size * 0.46} color={paint.icon} />
      </View>
    </View>
  );
};
