import type { productivity as english } from '../en/productivity';
import type { Translation } from '../translation';

export const productivity: Translation<typeof english> = {};
