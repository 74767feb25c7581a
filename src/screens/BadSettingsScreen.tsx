import { Text, View } from 'react-native';

import type { FallbackProps } from 'react-error-boundary';

/** For whoever built the app without its settings. Learners never see it, so it is not translated. */
export const BadSettingsScreen = ({ error }: FallbackProps) => (
  <View className="flex-1 justify-center bg-danger-soft p-6">
    <Text role="alert" selectable className="text-body text-danger">
      {String(error)}
    </Text>
  </View>
);
