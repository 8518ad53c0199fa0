import type { Item, Lane } from './item';
import type { LocalDate, Timestamp } from './localDate';

export const CHECKLIST_STATES = ['unchecked', 'in_progress', 'done'] as const;
export type ChecklistState = (typeof CHECKLIST_STATES)[number];

export type ChecklistEntry = {
  id: string;
  itemId: string;
  text: string;
  state: ChecklistState;
  sortIndex: number;
  /** Null when the time is unknown, as for an imported entry. */
  stateChangedAt: Timestamp | null;
};

export type ActivityLog = { id: string; itemId: string; date: LocalDate; text: string; createdAt: Timestamp };

export const LEARNING_KINDS = ['learning', 'achievement'] as const;
export type LearningKind = (typeof LEARNING_KINDS)[number];
export type Learning = { id: string; itemId: string; kind: LearningKind; text: string; createdAt: Timestamp };

export type MonitorEntry = {
  id: string;
  itemId: string;
  loggedAt: Timestamp;
  /** The calendar date where the entry was logged. It does not change with the device's time zone. */
  loggedDate: LocalDate;
  value: number | null;
  note: string;
};

export type ActivePeriod = { id: string; itemId: string; startedAt: Timestamp; endedAt: Timestamp | null };

export type LeisureCategory = { id: string; name: string; sortIndex: number };

export type MarkdownDocument = {
  id: string;
  title: string;
  body: string;
  linkedItemId: string | null;
  updatedAt: Timestamp;
};

export const COLOR_SCHEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ColorSchemeSetting = (typeof COLOR_SCHEME_SETTINGS)[number];

export type Settings = {
  activeProjectLimit: number;
  colorScheme: ColorSchemeSetting;
  lastReviewedAt: Timestamp | null;
};

export type Entities = {
  leisureCategories: LeisureCategory;
  items: Item;
  checklistEntries: ChecklistEntry;
  activityLogs: ActivityLog;
  learnings: Learning;
  monitorEntries: MonitorEntry;
  activePeriods: ActivePeriod;
  documents: MarkdownDocument;
};
export type EntityName = keyof Entities;

/** The entities that belong to an item and are deleted with it. */
export const CHILD_ENTITY_NAMES = [
  'checklistEntries',
  'activityLogs',
  'learnings',
  'monitorEntries',
  'activePeriods',
] as const;
export type ChildEntityName = (typeof CHILD_ENTITY_NAMES)[number];
export type ChildCounts = Record<ChildEntityName, number>;

/** The lanes whose items can have each kind of child. */
export const PARENT_LANES: Record<ChildEntityName, readonly Lane[]> = {
  checklistEntries: ['obligation', 'project'],
  activityLogs: ['project'],
  learnings: ['project'],
  monitorEntries: ['monitor'],
  activePeriods: ['project'],
};

/** In foreign key order: an entity refers only to entities before it. */
export const ENTITY_NAMES = ['leisureCategories', 'items', ...CHILD_ENTITY_NAMES, 'documents'] as const;

/** All of the user's data. */
export type Dataset = { [Name in EntityName]: Entities[Name][] } & { settings: Settings };
