import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useServices} from 'hooks/useServices';
import {RecoveryScreen} from './RecoveryScreen';

/**
 * Replaces `children` with the recovery screen after an error, in rendering or
 * outside it. The store is outside this boundary, so no edit is lost.
 */
export function RecoveryBoundary({children}) {
  const {uncaughtErrors} = useServices();
  const [hasUncaughtError, setHasUncaughtError] = useState(false);

  useEffect(
    () => uncaughtErrors.subscribe(() => setHasUncaughtError(true)),
    [uncaughtErrors],
  );

  return (
    <ErrorBoundary fallbackRender={renderFallback}>
      {hasUncaughtError ? (
        <RecoveryScreen onContinue={() => setHasUncaughtError(false)} />
      ) : (
        children
      )}
    </ErrorBoundary>
  );
}

function renderFallback({resetErrorBoundary}) {
  return <RecoveryScreen onContinue={resetErrorBoundary} />;
}
