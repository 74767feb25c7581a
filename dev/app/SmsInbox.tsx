import { Pressable, StyleSheet, Text } from 'react-native';
import { create } from 'zustand';

import { DEV_HOST } from './devHost';
import { readInbox } from '../stack/inbox';

import type { Backend } from '@/services/backend';

const useShownMessage = create<{ text?: string }>(() => ({}));
const dismiss = () => useShownMessage.setState({ text: undefined });

const showLatestTo = async (phone: string) => {
  const inbox = await readInbox(DEV_HOST);
  useShownMessage.setState({ text: inbox.findLast(message => message.to.includes(phone))?.text });
};

/** Shows each code that the mail catcher receives for this device, until it has been used. */
export const withInbox = (backend: Backend): Backend => ({
  ...backend,
  requestCode: request =>
    backend.requestCode(request).finally(() => void showLatestTo(request.phone).catch(dismiss)),
  async signIn(request) {
    const profile = await backend.signIn(request);
    dismiss();
    return profile;
  },
});

/** Stands in for the phone's SMS app. */
export const SmsInbox = () => {
  const { text } = useShownMessage();
  if (text === undefined) return null;
  return (
    <Pressable role="button" testID="sms" onPress={dismiss} style={styles.strip}>
      <Text style={styles.caption}>Development SMS (tap to hide)</Text>
      <Text style={styles.message}>{text.trim()}</Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  strip: { alignItems: 'center', backgroundColor: '#0f172a', padding: 12, paddingBottom: 20 },
  caption: { color: '#c3cae6', fontSize: 12, writingDirection: 'ltr' },
  message: { color: '#ffffff', fontSize: 20, fontWeight: 'bold' },
});
