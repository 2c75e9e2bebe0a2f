export const DIARY = `
CREATE TABLE places (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  labelKey TEXT NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180)
) STRICT;

CREATE TABLE partners (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  gender TEXT NOT NULL
    CHECK (gender IN ('woman', 'man', 'nonbinary', 'trans_woman', 'trans_man', 'other', 'undisclosed')),
  hivStatus TEXT NOT NULL CHECK (hivStatus IN ('negative', 'positive_undetectable', 'positive', 'unknown')),
  trusted INTEGER NOT NULL,
  info TEXT,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX partnersByName ON partners (nameKey, id);

CREATE TABLE partnerPhotos (
  path TEXT PRIMARY KEY,
  partnerId TEXT NOT NULL REFERENCES partners ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 10),
  UNIQUE (partnerId, position)
) STRICT;

CREATE TABLE activities (
  id TEXT PRIMARY KEY,
  at INTEGER NOT NULL,
  utcOffset INTEGER NOT NULL,
  solo INTEGER NOT NULL,
  condom INTEGER,
  placeId TEXT REFERENCES places ON DELETE SET NULL,
  notes TEXT,
  healthWanted INTEGER NOT NULL,
  savedToHealth INTEGER NOT NULL,
  healthSampleId TEXT
) STRICT;
CREATE INDEX activitiesByTime ON activities (at, id);
CREATE INDEX activitiesByType ON activities (solo, at);
CREATE INDEX activitiesByPlace ON activities (placeId, at);

CREATE TABLE activityPartners (
  activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
  position INTEGER NOT NULL,
  partnerId TEXT REFERENCES partners ON DELETE SET NULL,
  keptTrusted INTEGER NOT NULL,
  keptHivStatus TEXT NOT NULL CHECK (keptHivStatus IN ('negative', 'positive_undetectable', 'positive', 'unknown')),
  PRIMARY KEY (activityId, position)
) STRICT;
CREATE UNIQUE INDEX activitiesByPartner ON activityPartners (partnerId, activityId);

CREATE TABLE kinkTags (
  activityId TEXT REFERENCES activities ON DELETE CASCADE,
  partnerId TEXT REFERENCES partners ON DELETE CASCADE,
  term TEXT NOT NULL,
  termKey TEXT NOT NULL,
  who TEXT NOT NULL CHECK (who IN ('me', 'partner', 'mutual')),
  custom INTEGER NOT NULL,
  CHECK ((activityId IS NULL) <> (partnerId IS NULL)),
  UNIQUE (activityId, termKey),
  UNIQUE (partnerId, termKey)
) STRICT;
CREATE INDEX kinkTagsByTerm ON kinkTags (termKey);

CREATE TABLE dismissals (
  activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('unprotected', 'late_dose', 'condom', 'test', 'doxypep')),
  PRIMARY KEY (activityId, kind)
) STRICT;
`;
