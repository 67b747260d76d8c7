// An answer other than success. The app shows `message` as it is.
export class Refusal extends Error {
  constructor(status, error, message, { cause, ...extra } = {}) {
    super(message, { cause });
    this.status = status;
    this.body = { error, message, ...extra };
  }
}

export function invalid(message) {
  return new Refusal(400, "invalid", message);
}

export function signedOut() {
  return new Refusal(401, "signed_out", "You were signed out. Sign in again.");
}

export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal(413, "too_large", "The request is over 64 KB.");
  }
  if (error.statusCode < 500) {
    return new Refusal(error.statusCode, "invalid", error.message);
  }
  return new Refusal(
    500,
    "server_error",
    "The server failed. Try again later.",
    { cause: error },
  );
}
