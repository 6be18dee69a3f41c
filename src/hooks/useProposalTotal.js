import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {applyChangesToDesign} from 'domain/design';
import {buildPartLines} from 'domain/pricing/partLines';
import {buildQuoteDocument} from 'domain/pricing/quoteDocument';
import strings from 'localization/en';
import {selectQuote, selectUserSettings} from 'store/records/selectors';

/** Returns the design that `changes` would give, with its quote total and its number of unpriced lines. */
export function useProposalTotal(design, changes) {
  const quote = useSelector(state => selectQuote(state, design.projectId));
  const settings = useSelector(selectUserSettings);
  return useMemo(() => {
    const proposedDesign = applyChangesToDesign(design, changes);
    const {total, lines} = buildQuoteDocument(
      {
        partLines: buildPartLines(proposedDesign),
        quote,
        productsById: design.productsById,
        settings,
      },
      strings.parts,
    );
    return {
      proposedDesign,
      total,
      unpricedCount: lines.filter(line => line.unitPrice === null).length,
      lineCount: lines.length,
    };
  }, [changes, design, quote, settings]);
}
