import type { Json } from './columns';

export interface PlatformTables {
  serverFacts: { name: string; value: string };
  jobs: {
    id: string;
    /** Null for a job that outlives any business. */
    businessId: string | null;
    kind: string;
    payload: Json<object>;
    runAt: number;
    attempts: number;
  };
  attempts: { key: string; count: number; resetsAt: number };
}
