import {readFile} from 'node:fs/promises';
import axios from 'axios';
import sharp from 'sharp';
import {RECORD_PATHS} from 'api/endpoints';
import {createId, getQuoteId} from 'domain/ids';

const SEED_DEVICE_ID = '0d3e0000-0000-4000-8000-0000000000de';

/** Signs in and returns functions that store records through the API, as a device does. */
export async function createSeedClient(apiUrl, {email, password}) {
  const {data: session} = await axios.post(`${apiUrl}/auth/login`, {
    email,
    password,
  });
  const http = axios.create({
    baseURL: apiUrl,
    headers: {Authorization: `Bearer ${session.token}`},
  });

  async function putRecords(type, records, clientModifiedAt = Date.now()) {
    for (const record of records) {
      await http.put(`${RECORD_PATHS[type]}/${record.id}`, {
        ...record,
        clientModifiedAt,
        deviceId: SEED_DEVICE_ID,
      });
    }
  }

  async function putSettings(fields) {
    await http.put('/me', {
      ...session.user.settings,
      ...fields,
      clientModifiedAt: Date.now(),
      deviceId: SEED_DEVICE_ID,
    });
  }

  /** Stores a project with its design, the products that the design uses, and an optional quote. */
  async function putProject({design, project, quote, modifiedAt = Date.now()}) {
    const {projectId, room, openings, placements, tileAreas} = design;
    const productIds = new Set(
      [...placements, ...tileAreas]
        .map(record => record.productId)
        .filter(Boolean),
    );
    const projectDefaults = {
      customerName: 'Hartley',
      roomName: 'Family bathroom',
      siteRef: null,
      notes: null,
    };
    await putRecords(
      'product',
      [...productIds].map(id => design.productsById[id]),
      modifiedAt,
    );
    await putRecords(
      'project',
      [
        {
          id: projectId,
          createdAt: new Date(modifiedAt).toISOString(),
          ...projectDefaults,
          ...project,
        },
      ],
      modifiedAt,
    );
    await putRecords('room', [room], modifiedAt);
    await putRecords('opening', openings, modifiedAt);
    await putRecords('placement', placements, modifiedAt);
    await putRecords('tileArea', tileAreas, modifiedAt);
    if (quote) {
      await putRecords(
        'quote',
        [{id: getQuoteId(projectId), projectId, ...quote}],
        modifiedAt,
      );
    }
  }

  /** Stores the JPEG at `filePath` in a project's gallery. */
  async function putImage(
    projectId,
    filePath,
    {createdAtMs, isApproved = false},
  ) {
    const id = createId();
    const bytes = await readFile(filePath);
    const {width, height} = await sharp(bytes).metadata();
    const createdAt = new Date(createdAtMs).toISOString();
    await http.post(`/projects/${projectId}/images`, bytes, {
      params: {imageId: id},
      headers: {'Content-Type': 'image/jpeg'},
    });
    await putRecords(
      'renderImage',
      [
        {
          id,
          projectId,
          createdAt,
          widthPx: width,
          heightPx: height,
          approvedAt: isApproved ? createdAt : null,
          method: 'pathTraced',
        },
      ],
      createdAtMs,
    );
  }

  return {
    putImage,
    http,
    user: session.user,
    putRecords,
    putSettings,
    putProject,
  };
}
