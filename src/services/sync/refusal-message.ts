import type { CollectionName } from '@tonelle/engine/schemas/collections';
import type { Mutation } from '@tonelle/engine/schemas/sync';
import type { Validated } from './mutation-queue';

const CHANGE_LABELS: Record<CollectionName, string> = {
  profile: 'your profile change',
  preferences: 'your settings change',
  traitOverrides: 'your scan correction',
  reminders: 'your reminder change',
  routineSteps: 'your routine step',
  routineOrders: 'your new step order',
  routineReview: 'your routine review',
  productSwitches: 'your product switch',
  lessonProgress: 'your lesson progress',
  favoriteLooks: 'your favorite look',
  routineCompletions: 'a tick in your routine',
  skinChecks: 'the removal of your skin check',
  scans: 'the change to your scan',
};

/** Returns the toast text that names an edit which the server refused. */
export function getRefusalMessage({ collection, data }: Validated<Mutation>): string {
  const title = typeof data?.title === 'string' ? ` “${data.title}”` : '';
  return `We couldn’t save ${CHANGE_LABELS[collection]}${title}.`;
}
