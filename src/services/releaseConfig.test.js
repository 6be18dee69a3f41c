import {createReleaseConfig} from './releaseConfig';

test.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
  'the API address %p is refused',
  apiUrl => {
    expect(() => createReleaseConfig(apiUrl)).toThrow('https://');
  },
);

test('a trailing slash is removed from the API address', () => {
  expect(createReleaseConfig('https://api.example.com/')).toEqual({
    apiUrl: 'https://api.example.com',
  });
});
