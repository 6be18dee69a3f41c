import {format} from 'date-fns';

const formatCaptureTime = createdAt =>
  format(new Date(createdAt), 'd MMM yyyy, HH:mm');

export default {
  title: 'Gallery',
  imageCount: count => (count === 1 ? '1 image' : `${count} images`),
  captureAnother: 'Capture another',
  emptyTitle: 'No images yet',
  emptyMessage:
    'Pick a viewpoint in the 3D view and tap “Capture image” to show your customer the finished room.',
  emptyReadOnlyMessage:
    'New images can be captured once your subscription has been confirmed.',
  openRoomView: 'Open the 3D view',
  captureTime: formatCaptureTime,
  imageLabel: createdAt => `Image from ${formatCaptureTime(createdAt)}`,
  position: (number, count) => `${number} of ${count}`,
  approved: 'Approved',
  approvedByCustomer: 'Approved by the customer',
  markApproved: 'Mark as approved',
  liveCapture: '3D view',
  downloading: 'Downloading…',
  unavailableOffline: 'Not on this device yet. Go online to download it.',
  unreadable: 'This image can’t be shown.',
  previous: 'Previous image',
  next: 'Next image',
  share: 'Share',
  shareTitle: ({customerName, roomName}) => `${roomName} for ${customerName}`,
  shareFailed: 'The image couldn’t be shared. Try again.',
  deleteImage: 'Delete image',
  deleteTitle: 'Delete this image?',
  deleteMessage:
    'It will be removed from all your devices. This can’t be undone.',
  deleteApprovedMessage:
    'This is the image that the customer approved. It will be removed from all your devices. This can’t be undone.',
};
