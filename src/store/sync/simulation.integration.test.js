import {getContent} from 'store/records/documents';
import {runSyncSimulation} from '../../../dev/testing/syncSimulation';
import {startTestServer} from '../../../dev/testing/testServer';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const SEEDS = Array.from(
  {length: SEED_COUNT},
  (_, index) => FIRST_SEED + index,
);

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

test.each(SEEDS)(
  'three devices converge on the last write of each record, seed %i',
  async seed => {
    const {
      lastWrites,
      serverRecords,
      deviceRecords,
      pendingVersions,
      rejectionCodes,
    } = await runSyncSimulation(server, seed);

    const storedContents = Object.fromEntries(
      Object.keys(lastWrites).map(id => [
        id,
        serverRecords[id] ? getContent(serverRecords[id]) : null,
      ]),
    );
    expect(pendingVersions).toEqual([]);
    expect(rejectionCodes.filter(code => code !== 'productInUse')).toEqual([]);
    expect(storedContents).toEqual(lastWrites);
    expect(deviceRecords).toEqual([
      serverRecords,
      serverRecords,
      serverRecords,
    ]);
  },
);
