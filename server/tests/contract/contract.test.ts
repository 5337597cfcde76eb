import { describe } from 'vitest';

import { createMemoryServer } from '../../../dev/memoryServer';
import { DAY_MS } from '../../src/clock';
import { setUpTestServer } from '../support/setUpTestServer';
import { describeAccountContract } from './accountContract';
import { describeEntitlementContract } from './entitlementContract';
import { describeIsolationContract } from './isolationContract';
import { describeProjectContract } from './projectContract';
import { describeShareContract } from './shareContract';
import { describeShareResetContract } from './shareResetContract';
import { describeSyncContract } from './syncContract';

const realServer = await setUpTestServer();
const { clock } = realServer;
const memoryServer = createMemoryServer({ getNow: clock.getNow });

const servers = [
  {
    name: 'real server',
    ...realServer,
    purgeDeletedProjects() {
      clock.advanceBy(30 * DAY_MS);
      return realServer.runMaintenance();
    },
  },
  {
    name: 'in-memory server',
    ...memoryServer,
    baseUrl: 'https://api.example.test',
    clock,
    readResetCode: (address) => memoryServer.sentMail.findLast(({ to }) => to === address).code,
  },
];

describe.each(servers)('$name', (server) => {
  describeAccountContract(server);
  describeSyncContract(server);
  describeProjectContract(server);
  describeShareContract(server);
  describeShareResetContract(server);
  describeEntitlementContract(server);
  describeIsolationContract(server);
});
