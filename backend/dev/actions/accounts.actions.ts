import { createSetupCode } from '../../src/services/accounts/createInstitution.js';
import {
  insertPin,
  insertPinFailures,
  insertUnregisteredStaff,
  insertUnregisteredStudents,
} from '../fixtures/pins.js';
import { exposeFixture, type DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  createSetupCode: (server) => createSetupCode(server.dependencies),
  insertPin: exposeFixture(insertPin),
  insertPinFailures: exposeFixture(insertPinFailures),
  insertUnregisteredStaff: exposeFixture(insertUnregisteredStaff),
  insertUnregisteredStudents: exposeFixture(insertUnregisteredStudents),
};
