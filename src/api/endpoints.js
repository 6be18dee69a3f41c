import {createClient} from './client';

/**
 * @import {
 *   Credentials, ImageFile, PasswordResetConfirmation, PriceListCounts, PriceListPreview,
 *   PriceListRequest, PriceListUpload, RecordType, Session, Subscription, SyncChange, SyncPage,
 * } from './schema'
 */

// A sync page, an image or a price list can take this long on a weak signal.
const TRANSFER_OPTIONS = {timeout: 120000};

export const RECORD_PATHS = {
  product: '/products',
  project: '/projects',
  room: '/rooms',
  opening: '/openings',
  placement: '/placements',
  tileArea: '/tile-areas',
  quote: '/quotes',
  renderImage: '/images',
};

function getRecordPath(type, id) {
  return type === 'userSettings' ? '/me' : `${RECORD_PATHS[type]}/${id}`;
}

/**
 * Returns the endpoint functions of the API. Each rejects with an ApiError.
 *
 * @param {{apiUrl: string, token?: string, onTokenRefused?: (token: string) => void}} options
 */
export function createApi(options) {
  const client = createClient(options);

  function postBytes(path, bytes, contentType, params) {
    // Copied, because axios sends the whole buffer behind a typed array.
    return client.post(path, new Uint8Array(bytes).buffer, {
      ...TRANSFER_OPTIONS,
      headers: {'Content-Type': contentType},
      params,
    });
  }

  return {
    /** @type {(credentials: Credentials) => Promise<Session>} */
    signIn: credentials => client.post('/auth/login', credentials),

    signOut: () => client.post('/auth/logout'),

    /** @type {(email: string) => Promise<void>} */
    requestPasswordReset: email => client.post('/auth/reset', {email}),

    /** @type {(confirmation: PasswordResetConfirmation) => Promise<Session>} */
    confirmPasswordReset: confirmation =>
      client.post('/auth/reset/confirm', confirmation),

    /** @type {() => Promise<Subscription>} */
    getSubscription: () => client.get('/subscription'),

    /** @type {(since: number) => Promise<SyncPage>} */
    getChanges: since =>
      client.get('/sync', {...TRANSFER_OPTIONS, params: {since}}),

    /** @type {(type: RecordType, record: SyncChange['record']) => Promise<SyncChange['record']>} */
    putRecord: (type, record) =>
      client.put(getRecordPath(type, record.id), record),

    /** @type {(type: RecordType, tombstone: SyncChange['record']) => Promise<SyncChange['record']>} */
    deleteRecord: (type, {id, clientModifiedAt, deviceId}) =>
      client.delete(getRecordPath(type, id), {
        params: {clientModifiedAt, deviceId},
      }),

    /** @type {(projectId: string, imageId: string, bytes: Uint8Array) => Promise<ImageFile>} */
    uploadRenderImage: (projectId, imageId, bytes) =>
      postBytes(`/projects/${projectId}/images`, bytes, 'image/jpeg', {
        imageId,
      }),

    /** @type {(productId: string, imageId: string, bytes: Uint8Array) => Promise<ImageFile>} */
    uploadTexture: (productId, imageId, bytes) =>
      postBytes(`/products/${productId}/texture`, bytes, 'image/jpeg', {
        imageId,
      }),

    /** @type {(imageId: string) => Promise<Uint8Array>} */
    downloadImage: async imageId =>
      new Uint8Array(
        await client.get(`/images/${imageId}`, {
          ...TRANSFER_OPTIONS,
          responseType: 'arraybuffer',
        }),
      ),

    /** @type {(bytes: Uint8Array) => Promise<PriceListUpload>} */
    uploadPriceList: bytes =>
      postBytes('/price-lists', bytes, 'application/octet-stream'),

    /** @type {(request: PriceListRequest) => Promise<PriceListPreview>} */
    previewPriceList: request =>
      client.post('/price-lists/preview', request, TRANSFER_OPTIONS),

    /** @type {(request: PriceListRequest) => Promise<PriceListCounts>} */
    importPriceList: request =>
      client.post('/price-lists/import', request, TRANSFER_OPTIONS),
  };
}
