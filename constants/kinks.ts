/** Stored as they are written here, like the user's own terms. */
export const PRESET_KINKS = [
  'Bondage',
  'Dirty talk',
  'Dominance',
  'Edging',
  'Exhibitionism',
  'Feet',
  'Fisting',
  'Leather',
  'Massage',
  'Rimming',
  'Role play',
  'Spanking',
  'Submission',
  'Toys',
  'Voyeurism',
];

export const MAX_KINK_LENGTH = 80;
