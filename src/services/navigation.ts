import { router } from 'expo-router';
import type { ItemStatus, Lane } from '@/domain/item';

/** A screen that a deep link opened has no history, so it returns to the dashboard. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openItem(itemId: string): void {
  router.push(`/items/${itemId}`);
}

export function openLane(lane: Lane, status?: ItemStatus): void {
  router.push(status === undefined ? `/lanes/${lane}` : `/lanes/${lane}?status=${status}`);
}

export function openDocument(documentId: string): void {
  router.push(`/documents/${documentId}`);
}
