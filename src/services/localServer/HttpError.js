import { AppError } from '../../domain/AppError';

/** Thrown by a route to reply with `status` and the JSON `{ code, message, ...details }`. */
export class HttpError extends AppError {
  /**
   * @param {number} status
   * @param {string} code
   * @param {string} message
   * @param {object} [details] Sent to the client.
   */
  constructor(status, code, message, details) {
    super(code, message, details);
    this.name = 'HttpError';
    this.status = status;
  }
}
