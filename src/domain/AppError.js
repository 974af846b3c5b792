/** An expected failure. Screens map `code` to the viewer's words; `message` is for developers. */
export class AppError extends Error {
  /**
   * @param {string} code A camelCase identifier, such as `insufficientSpace`.
   * @param {string} message Names the parameters and their values.
   * @param {object} [details] Values that the screen's wording needs. `details.cause` becomes the error's cause.
   */
  constructor(code, message, details = {}) {
    super(message, { cause: details.cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
