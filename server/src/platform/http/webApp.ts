import { extname } from 'node:path';
import type { FastifyInstance } from 'fastify';

/** The app's web build at `/app/`. A path with no extension is one of its screens. */
export function serveWebApp(app: FastifyInstance, folder: string): void {
  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app'])
    app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const file = request.params['*'];
    const isHashed = /^(_expo|assets)\//.test(file);
    return reply.sendFile(
      extname(file) ? file : 'index.html',
      folder,
      isHashed ? { maxAge: '1y', immutable: true } : {},
    );
  });
}
