/// <reference types="expo/types" />

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

// NativeWind ships an empty declaration file for its preset.
declare module 'nativewind/preset';
