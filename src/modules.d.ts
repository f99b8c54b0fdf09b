// Metro resolves an imported asset to its id in the asset registry.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.tsv' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare namespace NodeJS {
  /** Expo inlines these settings when it builds the bundle. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_APPLE_SIGN_IN?: string;
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?: string;
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID?: string;
  }
}
