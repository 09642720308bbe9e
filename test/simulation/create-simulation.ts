import { SeededRandom } from '../../dev/seeded-random';
import { createSimulationOrganization } from './create-organization';
import { FaultyNetwork } from './faulty-network';
import { Auditor } from './model/auditor';
import { SimulatedPhone } from './simulated-phone';

const HOUR_MS = 3_600_000;
export const CLOCK_ERRORS_MS = [0, 45_000, -90_000, HOUR_MS, -5 * HOUR_MS, 72 * HOUR_MS, -9000 * HOUR_MS];

/** Returns the state of one run: a new organization with opening stock, and five phones that are signed out. */
export async function createSimulation(server, seed, trace) {
  const random = new SeededRandom(seed);
  const organization = await createSimulationOrganization(server, random);
  const auditor = new Auditor({ server, organization, trace });
  await auditor.recordSetup();
  const network = new FaultyNetwork({
    random,
    clock: server.clock,
    trace,
    onServerReply: (reply) => auditor.checkServerReply(reply),
  });
  const { admin, manager, technician, otherTechnician } = organization;
  const membersByPhoneName = {
    'technician-phone': [technician],
    'other-technician-phone': [otherTechnician],
    'shared-phone': [technician, otherTechnician],
    'manager-phone': [manager],
    'admin-phone': [admin],
  };
  const onSnapshot = (phone, replica) => auditor.checkReplica(phone.name, replica);
  const phones = Object.entries(membersByPhoneName).map(
    ([name, members]) => new SimulatedPhone({ name, members, server, network, random, trace, onSnapshot }),
  );
  for (const phone of phones) phone.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS);
  return { server, random, trace, organization, auditor, network, phones, billingView: [] };
}
