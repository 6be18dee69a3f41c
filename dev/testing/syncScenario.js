import {putRecord} from 'domain/recordChanges';
import {applyDesignEdit} from 'store/design/actions';
import {writeRecords} from 'store/records/actions';
import {selectProjectRecords} from 'store/records/selectors';
import {buildDemoDesign} from '../demo/buildDemoDesign';
import {BATH_ROOM_SPEC, buildDesignChanges} from './recordBuilders';
import {launchTestDevice, requestSession} from './testDevice';
import {startTestServer} from './testServer';

/**
 * Runs one test server for the calling test file, and returns `createScenario`.
 * A scenario is a new account on two devices, both holding one project with a bath.
 */
export function setUpSyncScenarios() {
  let server;
  const devices = [];

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterEach(() => Promise.all(devices.splice(0).map(device => device.stop())));
  afterAll(() => server.stop());

  async function addDevice(account) {
    const device = await launchTestDevice(server);
    devices.push(device);
    await device.signIn(await requestSession(server, account));
    return device;
  }

  return async function createScenario() {
    const account = await server.createAccount();
    const design = buildDemoDesign(BATH_ROOM_SPEC, account.id);
    const {projectId} = design;
    const deviceA = await addDevice(account);
    deviceA.dispatch(writeRecords(buildDesignChanges(design)));
    await deviceA.sync();
    const deviceB = await addDevice(account);

    const getRecords = device => device.select(selectProjectRecords, projectId);
    const getBath = device => getRecords(device).placements[0];
    const editBath = (device, fields) =>
      device.dispatch(
        applyDesignEdit({
          projectId,
          changes: [putRecord('placement', {...getBath(device), ...fields})],
        }),
      );
    const editProject = (device, fields) =>
      device.dispatch(
        writeRecords([
          putRecord('project', {...getRecords(device).project, ...fields}),
        ]),
      );

    return {
      server,
      account,
      projectId,
      deviceA,
      deviceB,
      addDevice,
      getRecords,
      getBath,
      editBath,
      editProject,
    };
  };
}
