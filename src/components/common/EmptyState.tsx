import { View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { AppText } from './AppText';
import { HudhudPortrait } from './Hudhud';
import { ScreenBody } from './Screen';

import type { MascotMood } from '../art/Mascot';
import type { PropsWithChildren } from 'react';

interface EmptyStateProps extends PropsWithChildren {
  mood?: MascotMood;
  title: string;
  hint?: string;
}

/** The body of a screen with nothing else to show. Its children are the way on. */
export const EmptyState = ({ mood = 'sleep', title, hint, children }: EmptyStateProps) => (
  <ScreenBody>
    <View testID="empty-state" className="grow justify-center gap-3">
      <HudhudPortrait mood={mood} />
      <AppText variant="title" centered>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color={COLORS.muted} centered>
          {hint}
        </AppText>
      )}
    </View>
    {children}
  </ScreenBody>
);
