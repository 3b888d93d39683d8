/** ZIP stores local time. With a constant one, equal content gives an equal archive in any zone. */
export const ZIP_ENTRY_TIME = new Date(2000, 0, 1);
