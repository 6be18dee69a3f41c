import {putRecord} from './recordChanges';

/** Two devices can each approve an image; the later approval holds. */
export function findApprovedImage(renderImages) {
  return renderImages
    .filter(image => image.approvedAt !== null)
    .reduce(
      (latest, image) =>
        latest && Date.parse(latest.approvedAt) >= Date.parse(image.approvedAt)
          ? latest
          : image,
      null,
    );
}

/** The changes that leave only `imageId` approved, or no image if it is null. */
export function buildApprovalChanges(renderImages, imageId, approvedAt) {
  return renderImages
    .filter(image => image.id === imageId || image.approvedAt !== null)
    .map(image =>
      putRecord('renderImage', {
        ...image,
        approvedAt: image.id === imageId ? approvedAt : null,
      }),
    );
}
