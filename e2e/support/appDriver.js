import {getPoint, moveTouches} from './touch';

const GL_WARNING_PATTERN = /GL_INVALID|WebGL: INVALID/;
// Chromium logs every refused or offline request; the app handles those.
const NETWORK_ERROR_PATTERN = /Failed to load resource|WebSocket connection/;

function collectErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    const text = message.text();
    if (
      (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(text)) ||
      GL_WARNING_PATTERN.test(text)
    ) {
      errors.push(text);
    }
  });
  return errors;
}

/** Drives the preview in `page` by touch. `errors` collects exceptions, console errors and GL errors. */
export async function createAppDriver(page) {
  // Disconnects hot reloading, so that saving a file cannot reset a running test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});

  const getByRole = (role, name) =>
    page.getByRole(role, {name, exact: true}).filter({visible: true});
  const getField = label => getByRole('textbox', label);
  const getButton = name => getByRole('button', name);

  const app = {
    page,
    errors: collectErrors(page),
    getByRole,
    getField,
    getButton,
    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}),
    launch: () => page.goto('/preview.html'),
    /** Taps a control. A string name must match exactly; a RegExp need not. */
    tap: (name, role = 'button') => getByRole(role, name).tap(),
    /** Replaces a field's text and ends editing. */
    async fill(label, text) {
      await getField(label).fill(String(text));
      await getField(label).blur();
    },
    async signIn({email, password}) {
      await app.launch();
      await getField('E-mail').fill(email);
      await page.getByLabel('Password', {exact: true}).fill(password);
      await app.tap('Sign in');
      await getByRole('heading', 'Projects').waitFor();
    },
    openProject: (customerName = 'Hartley') =>
      app.tap(new RegExp(`^${customerName}, `)),
    /** Opens a view from the rail, the bottom bar or its More menu. */
    async openView(label) {
      await page.getByRole('tab').filter({visible: true}).first().waitFor();
      if (await getByRole('tab', label).isVisible()) {
        await app.tap(label, 'tab');
      } else {
        await app.tap('More', 'tab');
        await page
          .getByRole('dialog')
          .getByRole('button', {name: label, exact: true})
          .tap();
      }
    },
    /** Drags between two locators or `{x, y}` points. */
    async drag(from, to, options) {
      await moveTouches(
        page,
        [{from: await getPoint(from), to: await getPoint(to)}],
        options,
      );
    },
    /** Spreads two fingers around `target` by the factor `scale`. */
    async pinch(target, scale) {
      const {x, y} = await getPoint(target);
      const paths = [-50, 50].map(offset => ({
        from: {x: x + offset, y},
        to: {x: x + offset * scale, y},
      }));
      await moveTouches(page, paths);
    },
  };
  return app;
}
