import Ruler from 'lucide-react-native/icons/ruler';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {DiscardChangesDialog} from 'common/Modal/DiscardChangesDialog';
import {Notice} from 'common/Notice/Notice';
import {Screen} from 'common/Screen/Screen';
import {changeLayout, createDraft, putOpeningDraft} from 'domain/room/draft';
import {createOpeningDraft} from 'domain/room/draftOpenings';
import {buildRoomChanges} from 'domain/room/roomEdit';
import {useBackButton} from 'hooks/useBackButton';
import {useRangefinderConnection} from 'hooks/useRangefinder';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {applyDesignEdit} from 'store/design/actions';
import {selectProject} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {colors} from 'theme';
import {AccountBanner} from '../SyncStatus/AccountBanner';
import {MeasureStep} from './MeasureStep';
import {ReviewStep} from './ReviewStep';
import {ShapeStep} from './ShapeStep';
import {WizardHeader} from './WizardHeader';
import {useRoomDraft} from './useRoomDraft';

const text = strings.roomWizard;

function UnsavedChangesNotice({onDiscard}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="neutral"
        message={text.unsavedChanges}
        actionLabel={text.discardChanges}
        onAction={() => setIsConfirming(true)}
      />
      <DiscardChangesDialog
        isVisible={isConfirming}
        onDiscard={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Tells a user who goes back that the plan still has the saved room. Saving leaves by a reset instead. */
function useUnsavedEditToast(navigation, hasUnsavedEdit) {
  const {notifier} = useServices();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({data: {action}}) => {
        if (hasUnsavedEdit && action.type !== 'RESET') {
          notifier.showToast({type: 'info', text: text.editKept});
        }
      }),
    [navigation, notifier, hasUnsavedEdit],
  );
}

/** Measures a new room, or edits the saved one. Closing it keeps the draft. */
export function RoomWizardScreen({navigation, route}) {
  const {projectId} = route.params;
  const dispatch = useDispatch();
  const switchView = useSwitchView();
  const isReadOnly = useSelector(selectIsReadOnly);
  const roomName = useSelector(
    state => selectProject(state, projectId)?.roomName,
  );
  const {design, draft, evaluation, hasStoredDraft, setDraft} =
    useRoomDraft(projectId);
  const [step, setStep] = useState(draft ? 'measure' : 'shape');
  const [initialOpeningId, setInitialOpeningId] = useState(null);
  const hasUnsavedEdit = Boolean(design) && hasStoredDraft;
  const [isRestoredEdit, setIsRestoredEdit] = useState(hasUnsavedEdit);
  useRangefinderConnection();
  useUnsavedEditToast(navigation, hasUnsavedEdit);

  function discardEdit() {
    setDraft(null);
    setIsRestoredEdit(false);
  }

  function openStep(nextStep, openingId = null) {
    Keyboard.dismiss();
    setInitialOpeningId(openingId);
    setStep(nextStep);
  }

  function addDoor() {
    const door = createOpeningDraft('door', evaluation);
    setDraft(putOpeningDraft(draft, door));
    openStep('measure', door.id);
  }

  function chooseLayout(layoutId) {
    if (layoutId !== draft?.layoutId) {
      setDraft(draft ? changeLayout(draft, layoutId) : createDraft(layoutId));
    }
    setStep('measure');
  }

  function openPlanner() {
    switchView(ROUTES.PLANNER, {projectId});
  }

  function saveRoom() {
    const changes = buildRoomChanges({projectId, design, evaluation});
    if (dispatch(applyDesignEdit({projectId, changes}))) {
      openPlanner();
      setDraft(null);
    }
  }

  useBackButton(() => openStep('measure'), step === 'review');

  function renderStep() {
    if (isReadOnly) {
      return evaluation ? (
        <ReviewStep
          evaluation={evaluation}
          finishLabel={text.openPlan}
          onFinish={openPlanner}
        />
      ) : (
        <EmptyState
          icon={Ruler}
          title={text.noRoomTitle}
          message={text.readOnly}
        />
      );
    }
    if (step === 'shape' || !draft) {
      return <ShapeStep layoutId={draft?.layoutId} onChoose={chooseLayout} />;
    }
    // A sync can change the stored openings, and so invalidate a reviewed draft.
    if (step === 'review' && evaluation.roomProperties) {
      return (
        <ReviewStep
          design={design}
          evaluation={evaluation}
          finishLabel={design ? text.saveRoom : text.startPlanning}
          onBack={() => openStep('measure')}
          onAddDoor={addDoor}
          onFinish={saveRoom}
        />
      );
    }
    return (
      <MeasureStep
        draft={draft}
        evaluation={evaluation}
        notice={
          isRestoredEdit && <UnsavedChangesNotice onDiscard={discardEdit} />
        }
        initialOpeningId={initialOpeningId}
        onChangeDraft={setDraft}
        onBack={() => openStep('shape')}
        onNext={() => openStep('review')}
      />
    );
  }

  return (
    <Screen backgroundColor={colors.surface}>
      <WizardHeader
        title={roomName}
        step={step}
        isReadOnly={isReadOnly}
        onClose={() => navigation.goBack()}
      />
      <AccountBanner />
      {renderStep()}
    </Screen>
  );
}
