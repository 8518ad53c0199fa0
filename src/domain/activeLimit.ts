export const MIN_ACTIVE_LIMIT = 2;
export const MAX_ACTIVE_LIMIT = 10;

/** Thrown by a write that would leave more active projects than the limit allows. */
export class ActiveLimitError extends Error {
  constructor(activeCount: number, activeProjectLimit: number) {
    super(`activeCount must not exceed activeProjectLimit=${activeProjectLimit}, got ${activeCount}`);
    this.name = 'ActiveLimitError';
  }
}

export function clampActiveLimit(limit: number): number {
  return Math.min(MAX_ACTIVE_LIMIT, Math.max(MIN_ACTIVE_LIMIT, limit));
}

export function isWithinActiveLimit(activeCount: number, activeProjectLimit: number): boolean {
  return activeCount <= activeProjectLimit;
}

/** `activeCount` and `activeProjectLimit` are the values that would hold after the write. */
export function assertWithinActiveLimit(activeCount: number, activeProjectLimit: number): void {
  if (!isWithinActiveLimit(activeCount, activeProjectLimit))
    throw new ActiveLimitError(activeCount, activeProjectLimit);
}

export function getRemainingCapacity(activeCount: number, activeProjectLimit: number): number {
  return Math.max(0, activeProjectLimit - activeCount);
}
