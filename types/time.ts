/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Instant = number;

/** A local calendar date, as days since 1970-01-01. */
export type Day = number;

/** A wall-clock time, as minutes after midnight. */
export type MinuteOfDay = number;

export type Zone = {
  /** The IANA name. */
  name: string;
  /** Minutes east of UTC at that instant. */
  offsetAt: (at: Instant) => number;
};

/** The time and place that a rule is evaluated for. */
export type Present = { now: Instant; zone: Zone };
