import {
  type AdviceInputs,
  adviceInputsSchema,
  DEFAULT_ADVICE_INPUTS,
} from '@/domain/weather/advice-inputs';

import { createPersistedStore, type PersistedStore } from './persisted-store';
import type { Services } from './services';

export function createAdviceInputsStore({ storage }: Services): PersistedStore<AdviceInputs> {
  return createPersistedStore({
    storage,
    key: 'advice-inputs',
    schema: adviceInputsSchema,
    defaults: DEFAULT_ADVICE_INPUTS,
  });
}
