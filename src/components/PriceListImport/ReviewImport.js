import {useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {Notice} from 'common/Notice/Notice';
import {Panel} from 'common/Panel/Panel';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {Text} from 'common/Text/Text';
import {useApi} from 'hooks/useApi';
import strings from 'localization/en';
import {selectUserSettings} from 'store/records/selectors';
import {ChooseFile} from './ChooseFile';
import {ColumnMapping} from './ColumnMapping';
import {describeImportError} from './describeImportError';
import {ImportOptions} from './ImportOptions';
import {buildImportRequest, findImportBlocker} from './importRequest';
import {PreviewList} from './PreviewList';
import {usePriceListPreview} from './usePriceListPreview';

const labels = strings.priceListImport;

function mergeOptions(detectedOptions, choices) {
  const chosenEntries = Object.entries(choices).filter(
    ([, value]) => value !== undefined,
  );
  return {...detectedOptions, ...Object.fromEntries(chosenEntries)};
}

function useImport(request, onImported) {
  const api = useApi();
  const [isImporting, setIsImporting] = useState(false);
  const [error, setError] = useState(null);

  async function importProducts() {
    Keyboard.dismiss();
    setError(null);
    setIsImporting(true);
    try {
      onImported(await api.importPriceList(request));
    } catch (importError) {
      setError(importError);
      setIsImporting(false);
    }
  }

  return {isImporting, error, importProducts};
}

function ImportButton({
  isImporting,
  error,
  importProducts,
  counts,
  blocker,
  disabled,
}) {
  return (
    <>
      {error && <Notice tone="error" message={describeImportError(error)} />}
      {blocker && (
        <Text variant="caption" color="textSecondary" align="center">
          {labels.blockers[blocker]}
        </Text>
      )}
      <Button
        label={labels.importProducts(counts.added + counts.updated)}
        isLoading={isImporting}
        disabled={disabled || blocker !== null}
        onPress={importProducts}
      />
    </>
  );
}

/** Previews one upload under the user's choices, and imports exactly what was previewed. */
export function ReviewImport({upload, canImport, onChooseFile, onImported}) {
  const {defaultTaxRate} = useSelector(selectUserSettings);
  const [choices, setChoices] = useState({
    supplier: '',
    markupText: '',
    taxRateText: String(defaultTaxRate),
  });
  const request = useMemo(
    () => buildImportRequest(upload.uploadId, choices),
    [upload.uploadId, choices],
  );
  const {preview, isCurrent, error, retry} = usePriceListPreview(
    request,
    canImport,
  );
  // Held here, because the panel remounts its footer when the keyboard opens or closes.
  const importState = useImport(request, onImported);
  const updateChoices = fields =>
    setChoices(previous => ({...previous, ...fields}));

  if (!preview) {
    const isFileRefused = error?.status === 422;
    return error || !canImport ? (
      <ChooseFile
        error={error}
        disabled={!canImport}
        onChooseFile={onChooseFile}
        onRetry={isFileRefused ? null : retry}
      />
    ) : (
      <LoadingState message={labels.reading(upload.fileName)} />
    );
  }

  const options = mergeOptions(preview.options, choices);
  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          message={describeImportError(error)}
          actionLabel={strings.common.tryAgain}
          onAction={retry}
        />
      )}
      <ImportButton
        {...importState}
        counts={preview.counts}
        blocker={findImportBlocker(preview, options)}
        disabled={!isCurrent || !canImport}
      />
    </>
  );

  return (
    <PanelLayout
      panel={
        <Panel isFooterPinned title={labels.options.title} footer={footer}>
          <ImportOptions
            preview={preview}
            options={options}
            choices={choices}
            onChange={updateChoices}
          />
        </Panel>
      }>
      <PreviewList
        preview={preview}
        isLoading={!isCurrent && !error && canImport}
        header={
          <ColumnMapping
            preview={preview}
            columns={options.columns}
            onChange={columns => updateChoices({columns})}
          />
        }
      />
    </PanelLayout>
  );
}
