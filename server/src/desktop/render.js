import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import * as format from './format.js';

const {resolve: resolveModule} = createRequire(import.meta.url);

// <%= %> escapes its value. <%~ %> does not, and is used only for templates and icons.
const templates = new Eta({
  views: fileURLToPath(new URL('./views', import.meta.url)),
  cache: true,
});

const iconsByName = new Map();

function getIcon(name) {
  if (!iconsByName.has(name)) {
    const svg = readFileSync(
      resolveModule(`lucide-static/icons/${name}.svg`),
      'utf8',
    );
    iconsByName.set(
      name,
      `<span class="icon" aria-hidden="true">${svg}</span>`,
    );
  }
  return iconsByName.get(name);
}

export function renderPage(response, view, data) {
  response.type('html').send(
    templates.render(view, {
      ...format,
      getIcon,
      account: response.req.account,
      ...data,
    }),
  );
}
