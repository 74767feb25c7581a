import { z } from 'zod/v3';

const setting = z.string({ required_error: 'is missing' }).trim().min(1, 'is missing');

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: setting,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: setting,
  EXPO_PUBLIC_FIREBASE_APP_ID: setting,
  EXPO_PUBLIC_MEDIA_BASE_URL: setting.pipe(
    z.string().regex(/^https:\/\/[^\s/?#][^\s?#]*$/i, 'must be an https:// address with no query')
  ),
});

/** Throws an error that names each setting that is missing or wrong. */
export const checkSettings = (values: Record<string, string | undefined>) => {
  const { data, error } = settingsSchema.safeParse(values);
  if (error) {
    const faults = error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`${faults.join('; ')}. See .env.example.`);
  }
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    mediaBaseUrl: data.EXPO_PUBLIC_MEDIA_BASE_URL,
  };
};

export const readSettings = () =>
  // Expo fills in a setting only where its whole name is written out.
  checkSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_MEDIA_BASE_URL: process.env.EXPO_PUBLIC_MEDIA_BASE_URL,
  });
