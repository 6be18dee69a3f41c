import {useState} from 'react';
import {StatusBar, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {Modal} from 'common/Modal/Modal';
import {removeRecord} from 'domain/recordChanges';
import {buildApprovalChanges} from 'domain/renderImages';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {writeRecords} from 'store/records/actions';
import {selectProject} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {MOTION_DURATION_MS} from 'theme';
import {ImagePager} from './ImagePager';
import {styles} from './styles';
import {ViewerControls} from './ViewerControls';

/** `images[index]`, full screen. `onOpen(imageId)` shows another, and null closes. */
export function GalleryViewer({images, uris, index, approvedImageId, onOpen}) {
  const {clock, notifier, share} = useServices();
  const dispatch = useDispatch();
  const image = images[index];
  const project = useSelector(state => selectProject(state, image.projectId));
  const isReadOnly = useSelector(selectIsReadOnly);
  const [hasControls, setHasControls] = useState(true);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isApproved = image.id === approvedImageId;
  const openIndex = nextIndex => onOpen(images[nextIndex].id);
  const closeViewer = () => onOpen(null);

  async function shareImage() {
    try {
      await share.shareImage({
        uri: uris[image.id],
        title: strings.gallery.shareTitle(project),
      });
    } catch {
      notifier.showToast({type: 'error', text: strings.gallery.shareFailed});
    }
  }

  function toggleApproval() {
    const approvedAt = new Date(clock.now()).toISOString();
    dispatch(
      writeRecords(
        buildApprovalChanges(images, isApproved ? null : image.id, approvedAt),
      ),
    );
  }

  function deleteImage() {
    if (dispatch(writeRecords([removeRecord('renderImage', image.id)]))) {
      onOpen((images[index + 1] ?? images[index - 1])?.id ?? null);
    }
  }

  function confirmDeletion() {
    setIsConfirmingDelete(false);
    if (images.length > 1) {
      deleteImage();
    } else {
      // The viewer closes too, and iOS cannot dismiss a modal while it dismisses a nested one.
      setTimeout(deleteImage, MOTION_DURATION_MS);
    }
  }

  return (
    <Modal isVisible onClose={closeViewer}>
      <StatusBar hidden />
      <View
        role="dialog"
        aria-label={strings.gallery.title}
        style={styles.viewer}>
        <MeasuredView>
          {size => (
            <ImagePager
              {...size}
              images={images}
              uris={uris}
              index={index}
              onChangeIndex={openIndex}
              onTap={() => setHasControls(!hasControls)}
            />
          )}
        </MeasuredView>
        {hasControls && (
          <ViewerControls
            index={index}
            count={images.length}
            hasFile={image.id in uris}
            isApproved={isApproved}
            isReadOnly={isReadOnly}
            onChangeIndex={openIndex}
            onClose={closeViewer}
            onShare={shareImage}
            onDelete={() => setIsConfirmingDelete(true)}
            onToggleApproval={toggleApproval}
          />
        )}
      </View>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        isDestructive
        title={strings.gallery.deleteTitle}
        message={
          isApproved
            ? strings.gallery.deleteApprovedMessage
            : strings.gallery.deleteMessage
        }
        confirmLabel={strings.common.delete}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Modal>
  );
}
