import { extname, join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The app's web build at `/app/`. A path with no extension is one of its screens. */
export function serveWebApp(app: FastifyInstance, folder: string): void {
  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app'])
    app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const file = request.params['*'];
    return reply.sendFile(extname(file) ? file : 'index.html', folder);
  });
  // The names in these folders change with their contents.
  for (const hashed of ['_expo', 'assets']) {
    void app.register(staticFiles, {
      root: join(folder, hashed),
      prefix: `/app/${hashed}/`,
      decorateReply: false,
      maxAge: '1y',
      immutable: true,
      preCompressed: true,
      setHeaders: (response) => response.setHeader('vary', 'accept-encoding'),
    });
  }
}
