import { createSetupCode } from '../../src/services/accounts/createInstitution.js';
import {
  insertPin,
  insertPinFailures,
  insertUnregisteredStaff,
  insertUnregisteredStudents,
} from '../fixtures/pins.js';
import { insertSamplePins } from '../fixtures/samplePins.js';
import { exposeFixture, type DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  createSetupCode: (server) => createSetupCode(server.dependencies),
  insertPin: exposeFixture(insertPin),
  insertPinFailures: exposeFixture(insertPinFailures),
  insertSamplePins: exposeFixture(insertSamplePins),
  insertUnregisteredStaff: exposeFixture(insertUnregisteredStaff),
  insertUnregisteredStudents: exposeFixture(insertUnregisteredStudents),
};
