import {View} from 'react-native';
import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {Text} from 'common/Text/Text';
import {PlanDrawing} from 'drawings/plan/PlanDrawing';
import strings from 'localization/en';
import {describeConflict} from '../Quote/describeConflict';
import {ProjectList} from './ProjectList';
import {styles} from './styles';

const labels = strings.catalogue.sizeConflicts;
const PLAN_SIZE = {width: 132, height: 104};

/** `affectedProjects` is the result of selectProductEditConflicts. */
export function SizeConflictDialog({
  product,
  affectedProjects,
  onConfirm,
  onCancel,
}) {
  return (
    <ConfirmDialog
      isVisible
      title={labels.title}
      message={labels.message(product.name)}
      confirmLabel={labels.confirm}
      cancelLabel={strings.common.keepEditing}
      onConfirm={onConfirm}
      onCancel={onCancel}>
      <ProjectList
        items={affectedProjects}
        renderItem={({project, design, conflicts}) => (
          <View key={project.id} style={styles.affectedProject}>
            <PlanDrawing isThumbnail design={design} {...PLAN_SIZE} />
            <View style={styles.fill}>
              <Text variant="label" weight="medium" numberOfLines={2}>
                {project.customerName} · {project.roomName}
              </Text>
              {conflicts.map((conflict, index) => (
                <Text key={index} variant="caption" color="error">
                  {describeConflict(design, conflict)}
                </Text>
              ))}
            </View>
          </View>
        )}
      />
    </ConfirmDialog>
  );
}
