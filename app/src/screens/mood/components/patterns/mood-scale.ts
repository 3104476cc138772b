export const MOOD_SCALE = { minimum: 1, maximum: 5, ticks: [1, 2, 3, 4, 5] };

/** Bars start at zero, so that their lengths are proportional and a mean of 1 has one. */
export const MOOD_BAR_SCALE = { minimum: 0, maximum: 5, ticks: [0, 1, 2, 3, 4, 5] };
