import { useLearnerStore } from '@/store/learnerStore';
import { useSessionStore } from '@/store/sessionStore';

import type { Preferences } from '@/domain/profile';

export const usePreference = <Name extends keyof Preferences>(name: Name): Preferences[Name] => {
  const learners = useLearnerStore(state => state.learner?.profile[name]);
  const devices = useSessionStore(state => state.devicePreferences[name]);
  return learners ?? devices;
};
