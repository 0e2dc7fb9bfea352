import { currentPath, fill, minutesAgo, network, newCompany, openApp, press, screen, waitFor } from '@/test';

const ASHA = { Name: 'Asha Rao', Phone: '07400 123456', 'Employee code': 'AR1' };

test('a new employee gets an E.164 phone, and is offered a code that pairs', async () => {
  const company = await newCompany();
  await openApp('/employee/new', company);
  await fill(ASHA);
  await press('Save');
  await press('Get pairing code');
  const code = (await screen.findByTestId('pairing-code')).props.children;

  const { employee } = await company.call('POST', '/companion/pair', { code });
  expect(employee).toMatchObject({ name: 'Asha Rao', phone: '+447400123456', code: 'AR1' });
  expect(await screen.findByText('Phone paired')).toBeVisible();
  expect(screen.queryByTestId('pairing-code')).toBeNull();
});

test('missing fields and a code that is taken are shown beside their fields', async () => {
  const company = await newCompany();
  await company.addEmployee({ name: 'Ben Cole', code: 'ar1' });
  await openApp('/employee/new', company);
  await press('Save');
  for (const message of ['Enter a name.', 'Enter a phone number.', 'Enter a code.']) {
    expect(await screen.findByText(message)).toBeVisible();
  }

  await fill(ASHA);
  await press('Save');
  await screen.findByText('Ben Cole already has this code.');
  expect(screen.getByLabelText('Employee code')).toHaveProp(
    'accessibilityHint',
    'Ben Cole already has this code.',
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha Rao');
});

test('an edit sends only what changed, and the list shows it', async () => {
  const company = await newCompany();
  await company.addEmployee({ name: 'Asha Rao' });
  await openApp('/more/employees', company);
  await press(/^(?!Call).*Asha Rao/);
  await fill({ Name: 'Asha Rao-Smith' });
  await press('Save');
  await waitFor(() => expect(currentPath()).toBe('/more/employees'));
  expect(screen.getByText('Asha Rao-Smith')).toBeVisible();
  const patches = network.requests.filter(({ method }) => method === 'PATCH');
  expect(patches.map(({ body }) => body)).toEqual([{ name: 'Asha Rao-Smith' }]);
});

test('an untouched form shows what a colleague changed since the list was loaded', async () => {
  const company = await newCompany();
  const { id } = await company.addEmployee({ name: 'Asha Rao' });
  await openApp('/more/employees', company);
  await screen.findByText('Asha Rao');
  await company.call('PATCH', `/employees/${id}`, { code: 'NEW1' });
  await press(/^(?!Call).*Asha Rao/);
  expect(await screen.findByDisplayValue('NEW1')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('someone with a history can be deactivated and reactivated, but not deleted', async () => {
  const company = await newCompany();
  const phone = await company.hire('Asha Rao');
  await phone.startDay(minutesAgo(30));
  const path = `/employees/${phone.employee.id}`;
  await openApp(`/employee/${phone.employee.id}`, company);
  await press('Deactivate employee');
  await press('Deactivate');
  await screen.findByText('Employee deactivated');
  expect(await company.call('GET', path)).toMatchObject({ active: false, paired: false });
  expect(screen.queryByRole('button', { name: 'Delete employee' })).toBeNull();

  await press('Reactivate');
  await screen.findByText('Employee reactivated');
  expect(await company.call('GET', path)).toMatchObject({ active: true });
});

test('deleting needs a connection', async () => {
  const company = await newCompany();
  const { id } = await company.addEmployee();
  await openApp(`/employee/${id}`, company);
  await press('Delete employee');
  await network.goOffline();
  await press('Delete');
  expect(await screen.findByText(/^Connection needed/)).toBeVisible();

  await network.goOnline();
  await press('Delete');
  await screen.findByText('Employee deleted');
  expect((await company.call('GET', '/employees')).items).toEqual([]);
});
