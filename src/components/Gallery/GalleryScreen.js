import {useState} from 'react';
import Box from 'lucide-react-native/icons/box';
import Images from 'lucide-react-native/icons/images';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {ProjectShell} from 'components/ProjectShell/ProjectShell';
import {findApprovedImage} from 'domain/renderImages';
import {useImageUris} from 'hooks/useImageUri';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {selectRenderImages} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {GalleryGrid} from './GalleryGrid';
import {GalleryViewer} from './GalleryViewer';

export function GalleryScreen({route}) {
  const {projectId} = route.params;
  const switchView = useSwitchView();
  const images = useSelector(state => selectRenderImages(state, projectId));
  const isReadOnly = useSelector(selectIsReadOnly);
  const uris = useImageUris(images.map(image => image.id));
  const [openImageId, setOpenImageId] = useState(null);
  const openIndex = images.findIndex(image => image.id === openImageId);
  const openRoomView = () => switchView(ROUTES.ROOM_VIEW, {projectId});
  const galleryProps = {
    images,
    uris,
    approvedImageId: findApprovedImage(images)?.id,
    onOpen: setOpenImageId,
  };

  return (
    <ProjectShell projectId={projectId}>
      {images.length > 0 ? (
        <GalleryGrid
          {...galleryProps}
          onCapture={isReadOnly ? undefined : openRoomView}
        />
      ) : (
        <EmptyState
          icon={Images}
          title={strings.gallery.emptyTitle}
          message={
            isReadOnly
              ? strings.gallery.emptyReadOnlyMessage
              : strings.gallery.emptyMessage
          }>
          <Button
            icon={Box}
            label={strings.gallery.openRoomView}
            onPress={openRoomView}
          />
        </EmptyState>
      )}
      {openIndex >= 0 && <GalleryViewer {...galleryProps} index={openIndex} />}
    </ProjectShell>
  );
}
