import type { HelpMessage } from '@receptionist/contract';
import type { Owned } from './columns';

export interface HelpTables {
  helpMessages: Owned & Omit<HelpMessage, 'createdAt'> & { createdAt: number };
}
