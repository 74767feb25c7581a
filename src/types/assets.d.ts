/// <reference types="nativewind/types" />
/// <reference types="expo/types/metro-require" />

declare module '*.css';

declare module '*.mp3' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
