import type { StudentStanding } from './standing';
import type { Instant } from './time';

export type Recipient = StudentStanding & { lastNotifiedAt: Instant | null };

/** A threshold of 1 flags students without any absence. They are listed as flagged but start unselected. */
export const isSelectedByDefault = ({ flag, effectiveAbsences }: Recipient): boolean =>
  flag !== 'none' && effectiveAbsences > 0;
