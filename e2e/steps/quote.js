/** A row of the totals, such as "Total £1,080.00". */
export function getAmount(app, label, amount) {
  return app.getByRole('group', `${label} ${amount}`);
}

export async function addQuoteLine(
  app,
  {description, quantity, unit, unitPrice},
) {
  await app.tap('Add a line');
  await app.fill('Description', description);
  await app.fill('Quantity', quantity);
  await app.fill('Unit', unit);
  await app.fill('Unit price', unitPrice);
  await app.tap('Add to quote');
}

/** Finalises a quote that has nothing to check, and waits until the server has it. */
export async function finaliseQuote(app) {
  await app.tap('Ready for desktop printing');
  await app.page.getByText(/^To print, sign in/).waitFor();
}
