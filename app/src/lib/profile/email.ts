import { z } from 'zod';

/** Normalises a typed address. The server makes the exact check. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/, 'Enter your full e-mail address.');
