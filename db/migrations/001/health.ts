export const HEALTH = `
CREATE TABLE appointmentTypes (
  id TEXT PRIMARY KEY,
  name TEXT,
  builtIn INTEGER NOT NULL
) STRICT;
INSERT INTO appointmentTypes (id, builtIn) VALUES
  ('sti_screening', 1), ('prep_follow_up', 1), ('art_follow_up', 1),
  ('doxypep_consultation', 1), ('vaccination', 1), ('other', 1);

CREATE TABLE offices (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  placeId TEXT NOT NULL REFERENCES places
) STRICT;

CREATE TABLE appointments (
  id TEXT PRIMARY KEY,
  typeId TEXT NOT NULL REFERENCES appointmentTypes,
  at INTEGER NOT NULL,
  officeId TEXT REFERENCES offices ON DELETE SET NULL,
  reminderMinutesBefore INTEGER CHECK (reminderMinutesBefore >= 0),
  notes TEXT,
  status TEXT NOT NULL CHECK (status IN ('planned', 'done', 'cancelled'))
) STRICT;
CREATE INDEX appointmentsByTime ON appointments (at);

CREATE TABLE testResults (
  id TEXT PRIMARY KEY,
  appointmentId TEXT NOT NULL REFERENCES appointments ON DELETE CASCADE,
  test TEXT NOT NULL,
  custom INTEGER NOT NULL,
  result TEXT NOT NULL CHECK (result IN ('positive', 'negative', 'pending', 'other')),
  text TEXT
) STRICT;
CREATE INDEX testResultsByAppointment ON testResults (appointmentId);

CREATE TABLE labValues (
  id TEXT PRIMARY KEY,
  appointmentId TEXT NOT NULL REFERENCES appointments ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('cd4', 'cd4_pct', 'viral_load')),
  value REAL NOT NULL CHECK (value >= 0),
  below INTEGER NOT NULL,
  unit TEXT NOT NULL,
  UNIQUE (appointmentId, kind)
) STRICT;
`;
