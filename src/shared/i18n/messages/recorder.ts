import type {Translation} from '../Translation';

export const en = {};

export const ja: Translation<typeof en> = {};
