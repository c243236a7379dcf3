/** The server did not answer in time, so the request may or may not have taken effect. */
export class NoAnswerError extends Error {
  override readonly name = 'NoAnswerError';
}
