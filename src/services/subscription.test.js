import {stubApi} from '../../dev/testing/stubApi';
import {createSubscriptionService} from './subscription';

const SESSION = {token: 'test-token'};

const service = createSubscriptionService({
  apiUrl: 'https://api.plumbline.invalid',
});

test.each(['getStatus', 'restore'])(
  '%s returns the record of the server',
  async method => {
    const expectedStatus = {
      status: 'active',
      expiresAt: '2030-01-01T00:00:00.000Z',
    };
    stubApi({
      'GET /subscription': () => ({data: {...expectedStatus, serverTime: 1}}),
    });

    expect(await service[method](SESSION)).toEqual(expectedStatus);
  },
);

test('purchase rejects with the code that the gate explains', async () => {
  await expect(service.purchase(SESSION)).rejects.toMatchObject({
    code: 'purchaseUnavailable',
  });
});
