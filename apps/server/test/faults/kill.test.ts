import { expect, test } from 'vitest';
import { emptyDatabase } from '../support';
import { scratchFolder } from '../support/folders';
import { clientOf, useProgram } from './processes';
import { newWorkload } from './workload';

const launch = useProgram();

test('20 kills during writes lose nothing that was acknowledged, and leave nothing half done', async () => {
  const settings = await emptyDatabase(scratchFolder());
  let server = await launch(settings);
  const client = clientOf(server);
  const workload = await newWorkload(await client.newCompany());
  await workload.writeOnce();

  for (let round = 1; round <= 20; round += 1) {
    const failures = await workload.writeThrough(5 + round, () => server.stop('SIGKILL'));
    expect(failures.filter(({ error }) => !error)).toEqual([]);
    server = await launch(settings);
    client.url = server.url;
  }
  await workload.expectNothingLost();
}, 300_000);
