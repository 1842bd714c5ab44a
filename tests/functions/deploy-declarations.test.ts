import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

it('declares the SMTP secret on exactly the functions that can send e-mail', () => {
  const namesWithSecret = Object.entries(server.functions)
    .filter(([, { __endpoint: endpoint }]) => {
      // Without a secret, the field holds the SDK's RESET_VALUE.
      const secrets = endpoint.secretEnvironmentVariables;
      return Array.isArray(secrets) && secrets.some(({ key }) => key === 'SMTP_URL');
    })
    .map(([name]) => name);

  expect(namesWithSecret.sort()).toEqual([
    'activateSos',
    'addContact',
    'cancelCheck',
    'cancelSos',
    'confirmCheck',
    'extendCheck',
    'moveCheckDeadline',
    'pages',
    'processDueWork',
    'processOverdueWork',
    'reportDuress',
    'resendInvitation',
    'resolveSos',
    'sendLocationMessage',
    'sendTestAlert',
    'startCheck',
    'startSos',
    'updateContact',
    'updateFollowedWalk',
  ]);
});
