/** 14 CFR 107.51(b). It is also the greatest height that LAANC handles. */
export const MAX_DRONE_HEIGHT_AGL_FT = 400;
