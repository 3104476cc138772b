/** The largest multiple of its size at which any text is drawn. */
export const MAX_FONT_SCALE = 2;
