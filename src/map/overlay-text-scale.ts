/** Text over a map grows less than other text, so that the map stays visible. */
export const MAX_OVERLAY_TEXT_SCALE = 1.3;
