import { expect, test } from '@jest/globals';
import { linking, receiveLink } from './native/linking';
import { signIn } from './support/actions';
import { killApp, launchApp } from './support/app-process';
import { organization, server } from './support/fixtures';
import { fillField, findButton, findField, findText, press } from './support/screen';

const OTHER_SERVER_URL = 'https://stock.other.example';

function buildLink(path, serverUrl, fragment = '') {
  return `fieldinventory://${path}?server=${encodeURIComponent(serverUrl)}${fragment}`;
}

/** Returns the link that the mailed page's "Open the app" opens. */
async function buildInvitationLink(serverUrl, fields) {
  const { inviteMember } = await host.importSource('test/support/accounts.ts');
  const { linkPath } = await inviteMember(organization.admin, fields);
  return buildLink('accept-invitation', serverUrl, linkPath.slice(linkPath.indexOf('#')));
}

async function getFieldValue(label) {
  return (await findField(label)).props.value;
}

async function acceptInvitation() {
  await press('Connect');
  await fillField('New password', 'copper elbow at dusk');
  await press('Join and sign in');
}

test('an invitation launches the app, and only the password is typed', async () => {
  linking.initialUrl = await buildInvitationLink(server.url, { email: "nia.o'neil+van@example.com" });
  launchApp();

  await acceptInvitation();

  await findText('No locations assigned yet');
});

test('an invitation reaches the running app', async () => {
  launchApp();
  await findButton('Sign in');

  receiveLink(await buildInvitationLink(server.url));
  await acceptInvitation();

  await findText('No locations assigned yet');
});

test("the install page's link fills in the server once it is confirmed", async () => {
  linking.initialUrl = buildLink('sign-in', server.url);
  launchApp();

  await findText(server.url);
  await press('Connect');

  expect(await getFieldValue('Server address')).toBe(server.url);
});

test('a declined server is not filled in', async () => {
  linking.initialUrl = buildLink('sign-in', OTHER_SERVER_URL);
  launchApp();

  await press('Cancel');

  expect(await getFieldValue('Server address')).toBe('');
});

test('a link to another server discards a typed password', async () => {
  launchApp();
  await fillField('Password', 'typed for my own server');

  receiveLink(buildLink('sign-in', OTHER_SERVER_URL));
  await press('Connect');

  expect(await getFieldValue('Password')).toBe('');
});

test('a malformed server is ignored', async () => {
  linking.initialUrl = buildLink('sign-in', 'https://stock.example.com@other.example');
  launchApp();

  expect(await getFieldValue('Server address')).toBe('');
});

test('an invitation from another server warns a signed-in member, who can stay', async () => {
  await signIn(organization.technician);

  receiveLink(await buildInvitationLink(OTHER_SERVER_URL));
  await findText('The link is for another server');
  await press('Stay signed in');

  await findButton('Issue');
});

test('signing out for an invitation from another server still asks before connecting', async () => {
  await signIn(organization.technician);

  receiveLink(await buildInvitationLink(OTHER_SERVER_URL));
  await press('Sign out and continue');

  await findText('This phone uses another server');
});

test("the install page's link of another server leaves a member signed in", async () => {
  await signIn(organization.technician);
  await killApp();

  linking.initialUrl = buildLink('sign-in', OTHER_SERVER_URL);
  launchApp();

  await findButton('Issue');
});

test('an admin shows the QR code on a phone', async () => {
  await signIn(organization.admin);

  await press('Settings');
  await press('Phone app');

  await findText(/\/get-app$/);
});
