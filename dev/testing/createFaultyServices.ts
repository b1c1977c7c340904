import { createFakeServices } from '../fakes/createFakeServices';
import { FAULTS } from '../faults';

/** Fake services with the fault `faultName` of the dev menu, or without a fault when it is undefined. */
export function createFaultyServices(faultName) {
  const services = createFakeServices();
  if (faultName) FAULTS[faultName](services, services);
  return services;
}
