import {formatISO} from 'date-fns/formatISO';

/**
 * Returns `quote` with the status 'quoted' or 'finalised' and a snapshot. A
 * quote that already has a snapshot keeps it, so finalising never changes the
 * prices or the date that the customer was quoted.
 *
 * @param {object} quote
 * @param {object} issue
 * @param {'quoted' | 'finalised'} issue.status
 * @param {object} issue.document The result of buildQuoteDocument.
 * @param {Record<string, number>} issue.designRevisions
 * @param {number} issue.timeMs
 */
export function issueQuote(quote, {status, document, designRevisions, timeMs}) {
  // Keeps the device's UTC offset, so that the printed date is the one shown here.
  const issuedAt = formatISO(timeMs);
  return {
    ...quote,
    status,
    finalisedAt: status === 'finalised' ? new Date(timeMs).toISOString() : null,
    designRevisions,
    snapshot: quote.snapshot ?? {issuedAt, ...document},
  };
}
