export interface DevOverrides {
  /** Another project on the Firestore emulator, which holds a catalog of its own. */
  catalogProjectId?: string;
  mediaBaseUrl?: string;
}

declare global {
  var devOverrides: DevOverrides | undefined;
}

/** Set before the app loads by a test or a benchmark that must not disturb the others. */
export const overrides: DevOverrides = globalThis.devOverrides ?? {};
