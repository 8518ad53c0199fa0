/**
 * Columns are named as the domain's fields. `searchText` holds the row's text in the form of `foldText`.
 * In `documents` the large columns come last, so that reading the others touches no overflow page.
 */
export const SCHEMA_VERSION_1 = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  activeProjectLimit INTEGER NOT NULL DEFAULT 2 CHECK (activeProjectLimit BETWEEN 2 AND 10),
  colorScheme TEXT NOT NULL DEFAULT 'system' CHECK (colorScheme IN ('system', 'light', 'dark')),
  lastReviewedAt TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE leisureCategories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 40),
  sortIndex INTEGER NOT NULL
) STRICT;
INSERT INTO leisureCategories (id, name, sortIndex) VALUES
  ('6f1c2a58-3b0e-4d47-9a61-0c5d8e27b401', 'Books', 0),
  ('b84e9d13-72a6-4f05-8c39-5e1f6a90d702', 'Films', 1),
  ('2d57f0c9-e148-4b6a-a7d2-93c4b8156e03', 'Outdoors', 2);

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  lane TEXT NOT NULL CHECK (lane IN ('obligation', 'project', 'monitor', 'leisure')),
  status TEXT NOT NULL CHECK (status IN ('backlog', 'active', 'completed')),
  sortIndex INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  completedAt TEXT,
  abandonedAt TEXT CHECK (abandonedAt IS NULL OR lane = 'project'),
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  notes TEXT NOT NULL,
  searchText TEXT NOT NULL,
  CHECK ((completedAt IS NOT NULL) + (abandonedAt IS NOT NULL) = (status = 'completed'))
) STRICT;
CREATE UNIQUE INDEX itemsByPosition ON items (lane, status, sortIndex);
CREATE INDEX itemsByCompletedAt ON items (completedAt, lane) WHERE completedAt IS NOT NULL;
CREATE INDEX itemsByCreatedAt ON items (createdAt);

CREATE TABLE obligationDetails (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  requestor TEXT CHECK (requestor <> ''),
  dueDate TEXT CHECK (dueDate IS date(dueDate))
) STRICT;
CREATE INDEX obligationDetailsByRequestor ON obligationDetails (requestor) WHERE requestor IS NOT NULL;

CREATE TABLE projectDetails (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  objectives TEXT NOT NULL CHECK (json_type(objectives) = 'array')
) STRICT;

CREATE TABLE monitorDetails (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  periodValue INTEGER NOT NULL CHECK (periodValue BETWEEN 1 AND 365),
  periodUnit TEXT NOT NULL CHECK (periodUnit IN ('day', 'week', 'month')),
  valueUnit TEXT NOT NULL
) STRICT;

CREATE TABLE leisureDetails (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  categoryId TEXT REFERENCES leisureCategories (id) ON DELETE SET NULL,
  plannedDate TEXT CHECK (plannedDate IS date(plannedDate))
) STRICT;
CREATE INDEX leisureDetailsByCategory ON leisureDetails (categoryId);

CREATE TABLE checklistEntries (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 200),
  state TEXT NOT NULL CHECK (state IN ('unchecked', 'in_progress', 'done')),
  sortIndex INTEGER NOT NULL,
  stateChangedAt TEXT,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX checklistEntriesByItem ON checklistEntries (itemId, sortIndex);
CREATE INDEX checklistEntriesByDoneAt ON checklistEntries (stateChangedAt) WHERE state = 'done';

CREATE TABLE activityLogs (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  createdAt TEXT NOT NULL,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 1000),
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX activityLogsByItem ON activityLogs (itemId, date, createdAt);
CREATE INDEX activityLogsByDate ON activityLogs (date, createdAt);

CREATE TABLE learnings (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('learning', 'achievement')),
  createdAt TEXT NOT NULL,
  text TEXT NOT NULL CHECK (text <> ''),
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX learningsByItem ON learnings (itemId, createdAt);
CREATE INDEX learningsByCreatedAt ON learnings (createdAt);

CREATE TABLE monitorEntries (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  loggedAt TEXT NOT NULL,
  loggedDate TEXT NOT NULL CHECK (loggedDate IS date(loggedDate)),
  value REAL,
  note TEXT NOT NULL
) STRICT;
CREATE INDEX monitorEntriesByItem ON monitorEntries (itemId, loggedDate, loggedAt);

CREATE TABLE activePeriods (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  startedAt TEXT NOT NULL,
  endedAt TEXT
) STRICT;
CREATE INDEX activePeriodsByItem ON activePeriods (itemId, startedAt);

CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  linkedItemId TEXT REFERENCES items (id) ON DELETE SET NULL,
  updatedAt TEXT NOT NULL,
  title TEXT NOT NULL,
  searchText TEXT NOT NULL,
  body TEXT NOT NULL CHECK (length(body) <= 500000)
) STRICT;
CREATE INDEX documentsByUpdatedAt ON documents (updatedAt);
CREATE INDEX documentsByLinkedItem ON documents (linkedItemId, updatedAt);

CREATE TABLE itemDraft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  formValues TEXT NOT NULL
) STRICT;
`;
