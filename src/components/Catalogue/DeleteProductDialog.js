import {useDispatch, useSelector} from 'react-redux';
import {StatusBadge} from 'common/Badge/StatusBadge';
import {ListRow} from 'common/ListRow/ListRow';
import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {Dialog} from 'common/Modal/Dialog';
import {Text} from 'common/Text/Text';
import {removeRecord} from 'domain/recordChanges';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {writeRecords} from 'store/records/actions';
import {selectProjectsUsingProduct} from 'store/records/selectors';
import {ProjectList} from './ProjectList';

const labels = strings.catalogue.deletion;

function ProductInUseDialog({product, projects, onClose}) {
  const switchView = useSwitchView();

  function openProject(projectId) {
    onClose();
    switchView(product.category === 'tile' ? ROUTES.TILING : ROUTES.PLANNER, {
      projectId,
    });
  }

  return (
    <Dialog
      isVisible
      title={labels.blockedTitle(product.name)}
      onClose={onClose}>
      <Text color="textSecondary">
        {labels.blockedMessage(projects.length)}
      </Text>
      <ProjectList
        items={projects}
        renderItem={({id, customerName, roomName, siteRef, status}) => (
          <ListRow
            key={id}
            title={customerName}
            subtitle={[roomName, siteRef].filter(Boolean).join(' · ')}
            trailing={<StatusBadge status={status} />}
            onPress={() => openProject(id)}
          />
        )}
      />
    </Dialog>
  );
}

/** Confirms a deletion, or lists the projects that block it. Deleting a generic product resets it. */
export function DeleteProductDialog({product, isGeneric, onDeleted, onClose}) {
  const dispatch = useDispatch();
  const projects = useSelector(state =>
    selectProjectsUsingProduct(state, product.id),
  );

  function handleConfirm() {
    onClose();
    if (dispatch(writeRecords([removeRecord('product', product.id)]))) {
      onDeleted();
    }
  }

  if (projects.length > 0) {
    return (
      <ProductInUseDialog
        product={product}
        projects={projects}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={(isGeneric ? labels.resetTitle : labels.title)(product.name)}
      message={isGeneric ? labels.resetMessage : labels.message}
      confirmLabel={
        isGeneric ? strings.catalogue.form.reset : strings.common.delete
      }
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
