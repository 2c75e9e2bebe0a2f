import type { Place } from './diary';

export type Point = Pick<Place, 'lat' | 'lon'>;

/** A new place, exactly as it stands in the two text fields. */
export type TypedPlace = { label: string; coordinates: string };

/** What a form holds: a saved place, or text that becomes one when the form is saved. */
export type PlaceChoice = Place | TypedPlace;

export type PlaceUse = Place & { activityCount: number; officeCount: number };
