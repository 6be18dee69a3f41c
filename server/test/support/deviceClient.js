import {RECORD_TYPES} from '../../src/records/recordTypes.js';
import {buildDesign} from './builders.js';

export function getRecordPath(type, id) {
  return type === 'userSettings' ? '/me' : `${RECORD_TYPES[type].path}/${id}`;
}

/** The requests of a signed-in device. */
export function createDeviceClient(http) {
  const putRecord = (type, record) =>
    http.put(getRecordPath(type, record.id)).send(record);

  const deleteRecord = (type, id, stamp) =>
    http
      .delete(getRecordPath(type, id))
      .query({clientModifiedAt: Date.now(), deviceId: 'tablet-a', ...stamp});

  const pullPage = async query =>
    (await http.get('/sync').query(query).expect(200)).body;

  const uploadImage = (path, imageId, content) =>
    http.post(path).query({imageId}).type('image/jpeg').send(content);

  async function pullRecord(type, id) {
    const {changes} = await pullPage({since: 0});
    return changes.find(
      change => change.type === type && change.record.id === id,
    )?.record;
  }

  /** Writes one record of every project and catalogue type, and returns them by type. */
  async function putDesign(design = buildDesign()) {
    for (const [type, record] of Object.entries(design)) {
      await putRecord(type, record).expect(200);
    }
    return design;
  }

  return {
    http,
    putRecord,
    deleteRecord,
    pullPage,
    pullRecord,
    putDesign,
    uploadImage,
  };
}
