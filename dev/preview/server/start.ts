import { preview } from 'vite';
import { buildPreview } from '../../builds';
import { freePort } from '../../ports';
import { PREVIEW_PATH } from '../protocol';
import { controls, type PanelOptions } from './controls';

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Serves the app in a phone-sized frame, and passes every other address on to the stack. */
export async function startPreview(options: PanelOptions & { port?: number }): Promise<Preview> {
  const outDir = await buildPreview();
  const port = options.port ?? (await freePort());
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    appType: 'mpa',
    base: PREVIEW_PATH,
    build: { outDir },
    preview: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      cors: false,
      proxy: { [`^(?!${PREVIEW_PATH})`]: { target: options.stack.url, ws: true } },
    },
    plugins: [
      {
        name: 'panel',
        configurePreviewServer({ middlewares }) {
          middlewares.use(`${PREVIEW_PATH}control`, controls(options));
          middlewares.use((request, response, next) => {
            if (request.url !== '/') return next();
            response.writeHead(302, { location: `${PREVIEW_PATH}frame/` }).end();
          });
        },
      },
    ],
  });
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
