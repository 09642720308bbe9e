import { closeRequest } from './close-request';
import { requestPart } from './request-part';

export const requestCommands = { request_part: requestPart, close_request: closeRequest };
