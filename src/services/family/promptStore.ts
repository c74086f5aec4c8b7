import {z} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {createPersistedStore, type PersistedStore} from '../storage/persistedStore';

const promptStateSchema = z.object({
  hasAnsweredShareQuestion: z.boolean(),
  hasAnsweredTransferOffer: z.boolean(),
});

/** The two questions that follow the first family link. Each is asked once. */
export type PromptStore = PersistedStore<z.infer<typeof promptStateSchema>>;

export const UNANSWERED_PROMPTS = {
  hasAnsweredShareQuestion: false,
  hasAnsweredTransferOffer: false,
};

export function createPromptStore(storage: KeyValueStorage): PromptStore {
  return createPersistedStore(storage, 'family/prompts', promptStateSchema, UNANSWERED_PROMPTS);
}
