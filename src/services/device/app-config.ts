import Constants from 'expo-constants';

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}

/** app.config.ts rejects an invalid URL at build time; at launch it only disables routing. */
export function getRoutingUrl(): string | null {
  const routingUrl: unknown = Constants.expoConfig?.extra?.routingUrl;
  return typeof routingUrl === 'string' && routingUrl.startsWith('https://') ? routingUrl : null;
}
