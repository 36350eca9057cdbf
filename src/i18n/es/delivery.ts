import type { delivery as english } from '../en/delivery';
import type { Translation } from '../translation';

export const delivery: Translation<typeof english> = {};
