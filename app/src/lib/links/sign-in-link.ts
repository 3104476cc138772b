const TOKEN_FRAGMENT = /#token=([\w-]{1,256})$/;

/** Returns the base64url token in a sign-in link's fragment, or null for any other URL. */
export function parseSignInToken(url: string): string | null {
  return TOKEN_FRAGMENT.exec(url.trim())?.[1] ?? null;
}
