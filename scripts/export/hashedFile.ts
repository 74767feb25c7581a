/** Expo names scripts, styles and assets by their content, so such a file never changes. */
export const HASHED_FILE = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;
