import {zodResolver} from '@hookform/resolvers/zod';
import {usePreventRemove} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {ChipRow} from 'common/Chip/ChipRow';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {DiscardChangesDialog} from 'common/Modal/DiscardChangesDialog';
import {Screen} from 'common/Screen/Screen';
import {ScreenHeader} from 'common/Screen/ScreenHeader';
import {Text} from 'common/Text/Text';
import {FormTextField} from 'common/TextField/FormTextField';
import {MAX_LENGTHS} from 'domain/fieldLimits';
import {createId} from 'domain/ids';
import {putRecord} from 'domain/recordChanges';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {writeRecords} from 'store/records/actions';
import {selectProject} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {colors} from 'theme';
import {useProjectActions} from '../Projects/useProjectActions';
import {AccountBanner} from '../SyncStatus/AccountBanner';
import {styles} from './styles';

const labels = strings.projects.details;

const ROOM_NAME_OPTIONS = labels.roomNameSuggestions.map(name => ({
  value: name,
  label: name,
}));

const defineOptionalText = defaultValue =>
  z
    .string()
    .trim()
    .transform(text => text || defaultValue);

const PROJECT_SCHEMA = z.object({
  customerName: z.string().trim().min(1, labels.customerNameRequired),
  roomName: defineOptionalText(labels.defaultRoomName),
  siteRef: defineOptionalText(null),
  notes: defineOptionalText(null),
});

function getFormValues(project) {
  return Object.fromEntries(
    Object.keys(PROJECT_SCHEMA.shape).map(name => [
      name,
      project?.[name] ?? '',
    ]),
  );
}

/** Creates a project, or edits the details of `route.params.projectId`. */
export function ProjectDetailsScreen({navigation, route}) {
  const dispatch = useDispatch();
  const switchView = useSwitchView();
  const {clock} = useServices();
  const {duplicateProject} = useProjectActions();
  const isNew = !route.params?.projectId;
  // One id per screen, so that a double tap writes the same project twice.
  const [projectId] = useState(() => route.params?.projectId ?? createId());
  const project = useSelector(state => selectProject(state, projectId));
  const isReadOnly = useSelector(selectIsReadOnly);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const {control, formState, handleSubmit, setValue} = useForm({
    resolver: zodResolver(PROJECT_SCHEMA),
    // A field that the user has not edited follows changes from other devices.
    values: getFormValues(project),
    resetOptions: {keepDirtyValues: true},
  });
  const roomName = useWatch({control, name: 'roomName'});

  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  usePreventRemove(isDirty && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );

  // Leaves after the render that lifts usePreventRemove.
  useEffect(() => {
    if (isSaved && isNew) {
      switchView(ROUTES.ROOM_WIZARD, {projectId});
    } else if (isSaved) {
      navigation.goBack();
    }
  }, [isNew, isSaved, navigation, projectId, switchView]);

  const saveProject = handleSubmit(fields => {
    const record = {
      id: projectId,
      createdAt: new Date(clock.now()).toISOString(),
      ...project,
      ...fields,
    };
    setIsSaved(dispatch(writeRecords([putRecord('project', record)])));
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  function openDuplicate() {
    const copyId = duplicateProject(projectId);
    if (copyId) {
      switchView(ROUTES.PLANNER, {projectId: copyId});
    }
  }

  const getFieldProps = name => ({
    control,
    name,
    label: labels[name],
    maxLength: MAX_LENGTHS.project[name],
    disabled: isReadOnly,
  });

  return (
    <Screen backgroundColor={colors.surface}>
      <ScreenHeader
        title={isNew ? strings.projects.newProject : labels.editTitle}
        onClose={() => navigation.goBack()}
      />
      <AccountBanner />
      <FormScrollView
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          {isNew && (
            <View>
              <Text variant="heading">{labels.newHeading}</Text>
              <Text variant="label" color="textSecondary">
                {labels.newMessage}
              </Text>
            </View>
          )}
          <FormTextField
            {...getFieldProps('customerName')}
            autoFocus={isNew}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={saveProject}
          />
          <View style={styles.roomName}>
            <FormTextField
              {...getFieldProps('roomName')}
              placeholder={labels.defaultRoomName}
            />
            {!isReadOnly && (
              <ChipRow
                options={ROOM_NAME_OPTIONS}
                value={roomName}
                onChange={name =>
                  setValue('roomName', name, {shouldDirty: true})
                }
              />
            )}
          </View>
          <FormTextField
            {...getFieldProps('siteRef')}
            placeholder={labels.siteRefPlaceholder}
            autoCapitalize="words"
          />
          <FormTextField
            {...getFieldProps('notes')}
            placeholder={labels.notesPlaceholder}
            multiline
          />
          <Button
            label={isNew ? labels.create : strings.common.save}
            trailingIcon={isNew ? ArrowRight : null}
            disabled={isReadOnly}
            onPress={saveProject}
          />
          {!isNew && project && (
            <Button
              variant="secondary"
              icon={Copy}
              label={strings.projects.duplicate}
              disabled={isReadOnly || isDirty}
              onPress={openDuplicate}
            />
          )}
        </Card>
      </FormScrollView>
      <DiscardChangesDialog
        isVisible={blockedAction !== null}
        onDiscard={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
