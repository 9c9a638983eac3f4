import type { Job } from '../../platform/jobs';
import { findScope } from '../../platform/scope';

/** Makes open apps look again. It is a job because SQLite carries no event between processes. */
export const importAnnouncement: Job = {
  kind: 'importAnnouncement',
  async run(platform, { businessId }) {
    const scope = businessId && (await findScope(platform, businessId));
    if (!scope) return;
    await scope.write(async ({ publish }) => {
      for (const type of ['call', 'message', 'usage'] as const) publish({ type, id: businessId });
    });
  },
};
