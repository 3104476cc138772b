import { z } from 'zod';

export interface HelpLine {
  name: string;
  phoneNumber: string;
}

export interface AppConfig {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  /** Offered after a very low mood. It is part of the build, so it needs no connection. */
  helpLine?: HelpLine;
}

interface Environment {
  apiUrl: string | undefined;
  helpLineName?: string;
  helpLinePhone?: string;
}

function parseHelpLine({ helpLineName, helpLinePhone }: Environment): HelpLine | undefined {
  if (!helpLineName && !helpLinePhone) return undefined;
  if (!helpLineName || !helpLinePhone || !/^\+?\d[\d -]+\d$/.test(helpLinePhone)) {
    throw new Error(
      `EXPO_PUBLIC_HELP_LINE_NAME and EXPO_PUBLIC_HELP_LINE_PHONE must be a name and a phone number, got "${helpLineName}" and "${helpLinePhone}"`,
    );
  }
  return { name: helpLineName, phoneNumber: helpLinePhone };
}

/** Validates the build's environment variables. Throws on a missing or invalid one. */
export function parseConfig(
  environment: Environment,
  { allowsCleartext }: { allowsCleartext: boolean },
): AppConfig {
  const protocol = allowsCleartext ? /^https?$/ : /^https$/;
  const apiUrl = z.url({ protocol }).safeParse(environment.apiUrl);
  if (!apiUrl.success) {
    const schemes = allowsCleartext ? 'http:// or https://' : 'https://';
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${schemes} URL, got "${environment.apiUrl}"`);
  }
  return { apiUrl: apiUrl.data.replace(/\/+$/, ''), helpLine: parseHelpLine(environment) };
}
