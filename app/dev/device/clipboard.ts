import type { Clipboard } from '@/device/clipboard';

export const clipboard: Clipboard = { copyText: (text) => navigator.clipboard.writeText(text) };
