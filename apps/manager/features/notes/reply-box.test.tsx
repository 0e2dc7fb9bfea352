import { fill, network, newCompany, openApp, press, screen, serverUrl, waitFor } from '@/test';
import { officeOf } from '../../../server/src/simulator/office';

async function flagNote() {
  const company = await newCompany();
  const phone = await company.hire('Asha Rao');
  const customer = await company.addCustomer({ name: 'Corner Shop' });
  const note = await phone.writeNote({ customerId: customer.id, text: 'Wants a discount', flagged: true });
  const stored = async () => (await company.call('GET', '/notes')).items[0];
  return { company, note, stored, path: `/customer/${customer.id}?noteId=${note.id}` };
}

test('a reply alone leaves the note open, and marking it reviewed keeps that reply', async () => {
  const { company, stored, path } = await flagNote();
  await openApp(path, company);
  await fill({ Reply: 'Offer 5%' });
  await press('Send reply');
  await screen.findByText('Reply sent');
  expect(await stored()).toMatchObject({ reply: 'Offer 5%', status: 'open' });

  await press('Mark reviewed');
  await screen.findByText('Marked reviewed');
  expect(await stored()).toMatchObject({ reply: 'Offer 5%', status: 'reviewed' });
  expect(screen.getByText('Reply from Test Owner')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Mark reviewed' })).toBeNull();
});

test('a reply of over 1,000 characters is refused and kept', async () => {
  const { company, stored, path } = await flagNote();
  await openApp(path, company);
  await fill({ Reply: 'a'.repeat(1001) });
  await press('Mark reviewed');
  expect(await screen.findByText('Use at most 1,000 characters.')).toBeVisible();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('a'.repeat(1001));
  expect(await stored()).toMatchObject({ reply: null, status: 'open' });
});

test('an unsent reply does not hold the screen of a customer that was just deleted', async () => {
  const { company, path } = await flagNote();
  await openApp(path, company);
  await fill({ Reply: 'Offer 5%' });
  await press('Delete customer');
  await press('Delete');
  expect(await screen.findByText('No customers yet')).toBeVisible();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('a note seen in Reviews is answered offline', async () => {
  const { company, stored } = await flagNote();
  await openApp('/customers', company);
  await screen.findByText('Corner Shop');
  await press(/1 flagged note waiting/);
  await network.goOffline();
  await press(/Wants a discount/);
  await fill({ Reply: 'Offer 5%' });
  await press('Mark reviewed');
  await screen.findByText(/Saved on this device/);

  await network.goOnline();
  await waitFor(async () => expect(await stored()).toMatchObject({ reply: 'Offer 5%', status: 'reviewed' }));
});

test('a reply whose author has left is from a former member', async () => {
  const { company, note, path } = await flagNote();
  const { code } = await company.call('POST', '/members/invites', {});
  const joining = { code, name: 'Mia', email: `mia.${company.email}`, password: company.password };
  const mia = officeOf(serverUrl, await company.call('POST', '/auth/join', joining));
  await mia.call('PATCH', `/notes/${note.id}`, { reply: 'Offer 5%', status: 'reviewed' });
  await company.call('DELETE', `/members/${mia.member.uid}`);
  await openApp(path, company);
  expect(await screen.findByText('Reply from a former member')).toBeVisible();
});
