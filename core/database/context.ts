import { createRequiredContext } from '@/core/requiredContext';

import type { Database } from './open';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('Database');
