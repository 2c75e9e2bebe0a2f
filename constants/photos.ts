export const MAX_PARTNER_PHOTOS = 11;
/** In pixels. A larger photo is scaled down to it. */
export const MAX_PHOTO_EDGE = 1600;
