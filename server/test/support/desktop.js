import {PASSWORD} from './testServer.js';

export function postSignInForm(server, fields) {
  return server
    .createClient()
    .post('/desktop/sign-in')
    .type('form')
    .send({password: PASSWORD, ...fields});
}

/** Returns a client that sends the account's desktop cookie. */
export async function signInToDesktop(server, {email}) {
  const {headers} = await postSignInForm(server, {email}).expect(303);
  // A cookie jar withholds a Secure cookie from the test server's cleartext address.
  return server
    .createClient()
    .set('Cookie', headers['set-cookie'][0].split(';')[0]);
}
