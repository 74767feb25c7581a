import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Header } from '@/components/common/Header';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { Notice } from '@/components/common/Notice';
import { PhoneNumber } from '@/components/common/PhoneNumber';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { AccountSection } from '@/components/profile/AccountSection';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useTranslator } from '@/hooks/useTranslator';
import { useLearnerStore } from '@/store/learnerStore';
import { finishSetup, useSessionStore } from '@/store/sessionStore';

import type { Profile } from '@/domain/profile';
import type { ScreenProps } from '@/navigation/types';

const ProfileForm = ({
  profile,
  navigation,
  route,
}: ScreenProps<'Profile'> & { profile: Profile }) => {
  const { t } = useTranslator();
  const waitingLesson = route.params;
  const isNewcomer = useSessionStore(state => state.isSettingUp);
  const isSetup = isNewcomer || waitingLesson !== undefined;
  const form = useProfileForm(profile, waitingLesson !== undefined);

  const toVillage = isNewcomer ? finishSetup : () => navigation.popTo('Village');
  const toSignUp = () => navigation.navigate('SignIn', { intent: 'signUp' });
  const goOn = waitingLesson ? () => navigation.replace('Lesson', waitingLesson) : toVillage;

  return (
    <Screen>
      <Header
        title={t(isSetup ? 'profile.setupTitle' : 'profile.title')}
        guidance="profile"
        hasBack={!isNewcomer}
        hasMute={!isSetup}
      />
      <ScreenBody>
        {waitingLesson && <Notice testID="profile-required">{t('profile.required')}</Notice>}
        {profile.phone !== null && (
          <Field icon="call" label={t('signIn.phone')}>
            <View className="min-h-12 justify-center rounded-field bg-line">
              <PhoneNumber phone={profile.phone} />
            </View>
          </Field>
        )}
        <ProfileFields control={form.control} />
        <View className="grow justify-end gap-2">
          <Button
            testID="save"
            icon="checkmark-circle"
            label={t('profile.save')}
            onPress={() => form.save(goOn)}
          />
          {isSetup && (
            <Button
              testID="later"
              variant="quiet"
              icon="time"
              label={t('profile.later')}
              onPress={() => form.saveFilled(toVillage)}
            />
          )}
        </View>
        {!isSetup && <AccountSection onCreateAccount={() => form.saveFilled(toSignUp)} />}
      </ScreenBody>
      <LeaveGuard
        isActive={form.isDirty}
        title={t('profile.leaveTitle')}
        body={t('profile.leaveBody')}
      />
    </Screen>
  );
};

export const ProfileScreen = (props: ScreenProps<'Profile'>) => {
  const profile = useLearnerStore(state => state.learner?.profile);
  return profile && <ProfileForm {...props} profile={profile} />;
};
