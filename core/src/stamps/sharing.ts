import { HOUR, MINUTE } from '../time/japanTime';

/** How long after a visit its diner may issue a share code. */
export const SHARE_WINDOW = 3 * HOUR;
export const SHARE_CODE_LIFETIME = 10 * MINUTE;
export const SHARE_CODE_LENGTH = 6;

/** This many wrong codes within `CLAIM_LOCK` lock a member out of claiming for `CLAIM_LOCK`. */
export const CLAIM_TRIES = 5;
export const CLAIM_LOCK = 10 * MINUTE;
