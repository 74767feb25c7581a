import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame, type Edge } from 'react-native-safe-area-context';

import type { PropsWithChildren, ReactNode } from 'react';

const FILL = { flex: 1 };
const BELOW_HERO: Edge[] = ['left', 'right', 'bottom'];

interface ScreenProps extends PropsWithChildren {
  /** Drawn behind everything, under the system's bars too. */
  backdrop?: ReactNode;
  /** `hero` leaves the top edge to a blue panel; `video` fills the display. */
  layout?: 'column' | 'hero' | 'video';
}

/** A centred column, clear of the system's bars and the keyboard. */
export const Screen = ({ children, backdrop, layout = 'column' }: ScreenProps) => {
  // Above 0 when a notice has pushed the screen down from under the status bar.
  const { y: top } = useSafeAreaFrame();
  return (
    <View
      role="main"
      className={clsx(
        'w-full flex-1 self-center overflow-hidden',
        layout === 'video' ? 'bg-night' : 'max-w-column'
      )}
    >
      <StatusBar
        style={layout === 'column' || top > 0 ? 'dark' : 'light'}
        hidden={layout === 'video'}
      />
      {backdrop}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={FILL}>
        <SafeAreaView edges={layout === 'hero' ? BELOW_HERO : undefined} style={FILL}>
          {children}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
};

/** The part of a screen that scrolls when it does not fit. */
export const ScreenBody = ({ children }: PropsWithChildren) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerClassName="grow gap-4 px-4 pb-4 pt-2"
  >
    {children}
  </ScrollView>
);
