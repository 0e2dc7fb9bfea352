import { Share } from 'react-native';
import { newCompany, openApp, press, screen, serverUrl, waitFor } from '@/test';
import { addManager } from '../../../../e2e/support/manager';

test('an owner shares an invite, with the address that a new phone needs', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp('/more/members', await newCompany());
  await press('Invite a manager');
  const code = (await screen.findByTestId('invite-code')).props.children;
  await press('Share code');
  expect(share.mock.calls[0][0].message).toMatch(new RegExp(`${serverUrl}.*${code}$`));
});

test('someone who joins while the invite is on screen is listed once it is closed', async () => {
  const company = await newCompany();
  await openApp('/more/members', company);
  await screen.findByText('Test Owner');
  await press('Invite a manager');
  await screen.findByTestId('invite-code');
  await addManager(serverUrl, company, 'Mia Chen');
  await press('Close');
  expect(await screen.findByText('Mia Chen')).toBeVisible();
});

test('an owner removes a manager only after confirming', async () => {
  const company = await newCompany();
  const manager = await addManager(serverUrl, company, 'Mia Chen');
  await openApp('/more/members', company);
  await press('Remove: Mia Chen');
  await press('Cancel');
  expect((await manager.call('GET', '/account')).role).toBe('manager');
  await press('Remove: Mia Chen');
  await press('Yes, remove');
  await waitFor(() => expect(screen.queryByText('Mia Chen')).toBeNull());
  await expect(manager.call('GET', '/account')).rejects.toMatchObject({ status: 401 });
});

test('a manager sees the list and no way to change it', async () => {
  const company = await newCompany({ ownerName: 'Olu Ade' });
  await openApp('/more/members', await addManager(serverUrl, company, 'Mia Chen'));
  expect(await screen.findByText('Olu Ade')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Invite|Remove|Make/ })).toBeNull();
});
