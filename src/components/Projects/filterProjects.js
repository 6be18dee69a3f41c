import {weakMapMemoize} from '@reduxjs/toolkit';
import {normalizeSearchText} from 'domain/catalogue/search';

const getSearchText = weakMapMemoize(({customerName, roomName, siteRef}) =>
  normalizeSearchText(`${customerName} ${roomName} ${siteRef ?? ''}`),
);

/** Keeps the summaries that have `status` (null for any) and contain every word of `query`. */
export function filterProjects(summaries, {query, status}) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return summaries.filter(
    summary =>
      (status === null || summary.status === status) &&
      words.every(word => getSearchText(summary).includes(word)),
  );
}
