import inputLimits from './inputLimits.json';

// The limits that several routes have in common. A limit of one route is read from `inputLimits`.

export const PIN_LENGTH = inputLimits.registerUser.pin.maxLength;
export const INSTITUTION_CODE_LENGTH = inputLimits.signIn.institutionCode.codeLength;
export const MAX_SEARCH_LENGTH = inputLimits.listMaterials.search.maxLength;
export const MAX_PAGE_SIZE = inputLimits.listMaterials.limit.max;
export const MIN_RECORDING_SECONDS = inputLimits.submitRecitation.file.minSeconds;
export const MAX_RECORDING_SECONDS = inputLimits.submitRecitation.file.maxSeconds;
export const MAX_RECORDING_MINUTES = MAX_RECORDING_SECONDS / 60;
