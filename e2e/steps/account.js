const HOUR_MS = 60 * 60 * 1000;

export function getPasswordField(app, label = 'Password') {
  return app.page.getByLabel(label, {exact: true}).filter({visible: true});
}

/** Sets the fake subscription, and brings the app to the foreground so that it checks. */
export function setSubscription(app, status, hoursUntilExpiry) {
  return app.page.evaluate(
    ([nextStatus, offsetMs]) => {
      const {subscription, clock, appState} = window.services;
      const expiresAt = new Date(clock.now() + offsetMs).toISOString();
      subscription.setStatus({status: nextStatus, expiresAt});
      appState.setIsActive(true);
    },
    [status, hoursUntilExpiry * HOUR_MS],
  );
}

/** Lets time pass with the app in the background. */
export function advanceClock(app, hourCount) {
  return app.page.evaluate(durationMs => {
    window.services.clock.advance(durationMs);
    window.services.appState.setIsActive(true);
  }, hourCount * HOUR_MS);
}

export async function goOffline(app) {
  await app.page.context().setOffline(true);
  await app.page.waitForFunction(() => !navigator.onLine);
}

export function goOnline(app) {
  return app.page.context().setOffline(false);
}
