import { createRequiredContext } from '@/core/requiredContext';

import type { Services } from './index';

export const [ServicesContext, useServices] = createRequiredContext<Services>('Services');
