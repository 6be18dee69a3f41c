import {addDays, hoursToMilliseconds} from 'date-fns';
import {useState} from 'react';
import {RANGEFINDER_FAULTS} from '../fakes/rangefinder';

function Choice({label, values, onChange}) {
  return (
    <div>
      {label}
      <select onChange={event => onChange(event.target.value)}>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </div>
  );
}

/** The collapsible panel that drives the preview's fakes. */
export function Controls({services}) {
  const {appState, clock, network, rangefinder, subscription} = services;
  const [reading, setReading] = useState('2.450m');

  // The app checks its subscription when it returns to the foreground.
  const simulateForeground = () => appState.setIsActive(true);

  function setSubscription(status) {
    subscription.setIsTimingOut(status === 'timeout');
    subscription.setStatus({
      status,
      expiresAt: addDays(
        clock.now(),
        status === 'expired' ? -5 : 30,
      ).toISOString(),
    });
    simulateForeground();
  }

  function advanceClock() {
    clock.advance(hoursToMilliseconds(40));
    simulateForeground();
  }

  return (
    <details>
      <summary>Dev</summary>
      <div>
        <input
          size={8}
          value={reading}
          onChange={event => setReading(event.target.value)}
        />
        {/* preventDefault keeps the focus in the app's field. */}
        <button
          onMouseDown={event => event.preventDefault()}
          onClick={() => rangefinder.sendReading(reading)}>
          Send reading
        </button>
        <button onClick={() => rangefinder.simulateDisconnect()}>
          Disconnect laser
        </button>
      </div>
      <Choice
        label="Bluetooth fault"
        values={['none', ...RANGEFINDER_FAULTS]}
        onChange={fault =>
          rangefinder.setFault(fault === 'none' ? null : fault)
        }
      />
      <Choice
        label="Subscription"
        values={['active', 'expired', 'timeout']}
        onChange={setSubscription}
      />
      <Choice
        label="Purchase"
        values={['success', 'refused', 'cancelled']}
        onChange={subscription.setPurchaseOutcome}
      />
      <Choice
        label="Network"
        values={['online', 'offline']}
        onChange={state => network.setIsOnline(state === 'online')}
      />
      <div>
        <button onClick={advanceClock}>Move the clock 40 hours on</button>
      </div>
    </details>
  );
}
