import { z } from 'zod';

export interface AppConfig {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
}

/** Validates the build's environment variables. Throws on a missing or invalid one. */
export function parseConfig(
  environment: { apiUrl: string | undefined },
  { allowsCleartext }: { allowsCleartext: boolean },
): AppConfig {
  const protocol = allowsCleartext ? /^https?$/ : /^https$/;
  const apiUrl = z.url({ protocol }).safeParse(environment.apiUrl);
  if (!apiUrl.success) {
    const schemes = allowsCleartext ? 'http:// or https://' : 'https://';
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${schemes} URL, got "${environment.apiUrl}"`);
  }
  return { apiUrl: apiUrl.data.replace(/\/+$/, '') };
}
