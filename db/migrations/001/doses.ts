export const DOSES = `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1) DEFAULT 1,
  name TEXT,
  photoPath TEXT,
  hivStatus TEXT NOT NULL DEFAULT 'unknown' CHECK (hivStatus IN ('negative', 'positive', 'unknown')),
  disclaimerAcceptedAt INTEGER,
  onboarding TEXT,
  onboardedAt INTEGER,
  knownZone TEXT
) STRICT;
INSERT INTO profile (id) VALUES (1);

CREATE TABLE medications (
  kind TEXT PRIMARY KEY CHECK (kind IN ('art', 'prep', 'doxypep')),
  enabled INTEGER NOT NULL,
  name TEXT,
  mode TEXT NOT NULL CHECK (mode IN ('daily', 'on_demand')),
  pillsPerDose INTEGER NOT NULL CHECK (pillsPerDose >= 1),
  withFood INTEGER NOT NULL,
  pillsLeft INTEGER NOT NULL CHECK (pillsLeft >= 0),
  refillSize INTEGER NOT NULL CHECK (refillSize >= 1),
  repeatEveryMin INTEGER CHECK (repeatEveryMin BETWEEN 5 AND 60),
  pillsAfterSex INTEGER NOT NULL CHECK (pillsAfterSex IN (2, 7))
) STRICT;

CREATE TABLE schedules (
  medication TEXT NOT NULL REFERENCES medications,
  fromDay INTEGER NOT NULL,
  times TEXT NOT NULL,
  PRIMARY KEY (medication, fromDay)
) STRICT;

CREATE TABLE trackingPeriods (
  medication TEXT NOT NULL REFERENCES medications,
  firstDay INTEGER NOT NULL,
  lastDay INTEGER CHECK (lastDay >= firstDay),
  presumedTaken INTEGER NOT NULL,
  PRIMARY KEY (medication, firstDay)
) STRICT;

CREATE TABLE prepPhases (
  at INTEGER NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('daily', 'on_demand')),
  firstDueDay INTEGER NOT NULL,
  alreadyTaking INTEGER NOT NULL
) STRICT;

CREATE TABLE intakes (
  id TEXT PRIMARY KEY,
  medication TEXT NOT NULL REFERENCES medications,
  takenAt INTEGER NOT NULL,
  utcOffset INTEGER NOT NULL,
  day INTEGER NOT NULL,
  slot INTEGER NOT NULL CHECK (slot IN (0, 1)),
  pills INTEGER NOT NULL CHECK (pills >= 1),
  pillsSubtracted INTEGER NOT NULL CHECK (pillsSubtracted BETWEEN 0 AND pills),
  source TEXT NOT NULL CHECK (source IN ('app', 'notification', 'widget', 'control', 'live')),
  role TEXT NOT NULL CHECK (role IN ('daily', 'loading', 'followup', 'doxy'))
) STRICT;
CREATE INDEX intakesByTime ON intakes (medication, takenAt);
CREATE INDEX intakesByDay ON intakes (medication, day, utcOffset);

CREATE TABLE refills (
  id TEXT PRIMARY KEY,
  medication TEXT NOT NULL REFERENCES medications,
  addedAt INTEGER NOT NULL,
  pills INTEGER NOT NULL CHECK (pills >= 1)
) STRICT;

CREATE TABLE presses (
  id TEXT PRIMARY KEY,
  at INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('app', 'notification', 'widget', 'control', 'live')),
  medication TEXT CHECK (medication IN ('art', 'prep', 'doxypep')),
  unanswered INTEGER NOT NULL
) STRICT;
CREATE INDEX unansweredPresses ON presses (at) WHERE unanswered;

CREATE TABLE reminderMarks (id TEXT PRIMARY KEY, at INTEGER NOT NULL) STRICT;
`;
