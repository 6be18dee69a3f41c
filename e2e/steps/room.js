/** Creates a project from the Projects screen, which opens the Room wizard. */
export async function startProject(app, customerName = 'Hartley') {
  await app.tap('New project');
  await app.fill('Customer name', customerName);
  await app.tap('Create project');
}

/** `name` is the start of a shape card's label, such as 'Rectangle' or 'Custom shape'. */
export function chooseShape(app, name) {
  return app.tap(new RegExp(`^${name}`), 'radio');
}

/** Types lengthsMm into walls A, B, C and so on. */
export async function enterWallLengths(app, lengthsMm) {
  for (const [index, lengthMm] of lengthsMm.entries()) {
    await app.fill(`Wall ${String.fromCharCode(65 + index)}`, lengthMm);
  }
}

/** Adds a 'door' or a 'window'. `fields` maps field labels to values. */
export async function addOpening(app, type, {wallLabel, fields = {}} = {}) {
  await app.tap(`Add a ${type}`);
  if (wallLabel) {
    await app.tap(`On wall ${wallLabel}`);
  }
  for (const [label, value] of Object.entries(fields)) {
    await app.fill(label, value);
  }
  await app.tap('Done');
}

/** Goes from the Measure step of a new room to the Planner. */
export async function finishRoom(app) {
  await app.tap('Next');
  await app.tap('Start planning');
}

/** Completes the wizard for a new rectangular room. `openings` lists 'door' and 'window'. */
export async function measureRectangle(app, lengthsMm, openings = []) {
  await chooseShape(app, 'Rectangle');
  await enterWallLengths(app, lengthsMm);
  for (const type of openings) {
    await addOpening(app, type);
  }
  await finishRoom(app);
}

/** Pairs the fake rangefinder from the wizard, and returns to it. */
export async function pairRangefinder(app) {
  await app.tap('Connect laser');
  await app.tap(/^Pair DISTO D2/);
  await app.tap('Done');
}

export function sendReading(app, text) {
  return app.page.evaluate(
    reading => window.services.rangefinder.sendReading(reading),
    text,
  );
}
