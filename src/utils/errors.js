import { DEFAULT_ERROR_MESSAGE, ERROR_MESSAGES } from '../constants/errorMessages';

export const getErrorMessage = (errorCode) => ERROR_MESSAGES[errorCode] ?? DEFAULT_ERROR_MESSAGE;
