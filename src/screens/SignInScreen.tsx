import { Header } from '@/components/common/Header';
import { HudhudPortrait } from '@/components/common/Hudhud';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { CodeStep } from '@/components/signIn/CodeStep';
import { PhoneStep } from '@/components/signIn/PhoneStep';
import { useGreeting } from '@/hooks/useGreeting';
import { useSignIn } from '@/hooks/useSignIn';
import { useTranslator } from '@/hooks/useTranslator';

import type { ScreenProps } from '@/navigation/types';

/** Sign up and Login are one flow, so neither reveals whether a number has an account. */
export const SignInScreen = ({ navigation, route }: ScreenProps<'SignIn'>) => {
  const { intent } = route.params;
  const { t } = useTranslator();
  const flow = useSignIn(() => navigation.popTo('Village'));
  const guidance = flow.sentTo ? 'code' : intent;
  useGreeting(guidance);

  return (
    <Screen>
      <Header title={t(`welcome.${intent}`)} guidance={guidance} hasMute />
      <ScreenBody>
        {/* Small, so that the field and its button stay above the keyboard. */}
        <HudhudPortrait maxSize={112} mood={flow.problem ? 'think' : 'idle'} />
        {flow.sentTo ? <CodeStep flow={flow} phone={flow.sentTo} /> : <PhoneStep flow={flow} />}
      </ScreenBody>
    </Screen>
  );
};
