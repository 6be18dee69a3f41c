import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {Notice} from 'common/Notice/Notice';
import {Screen} from 'common/Screen/Screen';
import {ScreenHeader} from 'common/Screen/ScreenHeader';
import strings from 'localization/en';
import {selectIsReadOnly} from 'store/session/selectors';
import {selectIsOnline, selectIsSyncing} from 'store/sync/selectors';
import {requestSync} from 'store/sync/slice';
import {AccountBanner} from '../SyncStatus/AccountBanner';
import {ChooseFile} from './ChooseFile';
import {ReviewImport} from './ReviewImport';
import {styles} from './styles';
import {usePriceListUpload} from './usePriceListUpload';

const labels = strings.priceListImport;

function ImportResult({counts, onImportAnother, onDone}) {
  const isSyncing = useSelector(selectIsSyncing);
  const message = [
    labels.result.message(counts),
    isSyncing && labels.result.downloading,
  ];
  return (
    <EmptyState
      icon={CircleCheck}
      title={labels.result.title}
      message={message.filter(Boolean).join('\n')}>
      <Button
        variant="secondary"
        label={labels.result.importAnother}
        onPress={onImportAnother}
      />
      <Button label={labels.result.done} onPress={onDone} />
    </EmptyState>
  );
}

export function PriceListImportScreen({navigation}) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isReadOnly = useSelector(selectIsReadOnly);
  const {upload, chooseFile, clearUpload} = usePriceListUpload();
  const [importedCounts, setImportedCounts] = useState(null);
  const canImport = isOnline && !isReadOnly;

  function handleImported(counts) {
    dispatch(requestSync());
    clearUpload();
    setImportedCounts(counts);
  }

  function renderStep() {
    if (importedCounts) {
      return (
        <ImportResult
          counts={importedCounts}
          onImportAnother={() => setImportedCounts(null)}
          onDone={() => navigation.goBack()}
        />
      );
    }
    if (upload.isUploading) {
      return <LoadingState message={labels.reading(upload.fileName)} />;
    }
    if (upload.uploadId) {
      return (
        <ReviewImport
          key={upload.uploadId}
          upload={upload}
          canImport={canImport}
          onChooseFile={chooseFile}
          onImported={handleImported}
        />
      );
    }
    return (
      <ChooseFile
        error={upload.error}
        disabled={!canImport}
        onChooseFile={chooseFile}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={labels.title}
        subtitle={upload.fileName}
        onBack={() => navigation.goBack()}>
        {Boolean(upload.uploadId) && (
          <Button
            variant="plain"
            label={labels.changeFile}
            disabled={!canImport}
            onPress={chooseFile}
          />
        )}
      </ScreenHeader>
      <AccountBanner />
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={labels.offline}
          style={styles.banner}
        />
      )}
      {renderStep()}
    </Screen>
  );
}
