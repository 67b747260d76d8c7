const TIMEOUT_MS = 15_000;
const REFUSED_FOR_GOOD = [400, 413, 422];

export class BackendError extends Error {
  constructor(message, { status, body } = {}) {
    super(message);
    this.status = status;
    this.body = body;
  }

  // Sending the same again would get the same answer.
  get isFinal() {
    return REFUSED_FOR_GOOD.includes(this.status);
  }
}

// Gives a function that calls the backend and resolves to its JSON. Only an
// answer in the backend's own shape gets a status: a hotel's Wi-Fi login page
// must neither pass for a success nor sign anybody out.
export function createApi({ backendUrl, fetch }) {
  async function exchange(method, path, { token, body }) {
    const headers = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (body) headers["content-type"] = "application/json";

    const signal = AbortSignal.timeout(TIMEOUT_MS);
    try {
      const options = { method, headers, body: JSON.stringify(body), signal };
      const response = await fetch(urlFor(backendUrl, path), options);
      return { status: response.status, text: await response.text() };
    } catch {
      throw new BackendError(
        signal.aborted
          ? "The server took too long to answer."
          : "Could not reach the server. Check your connection.",
      );
    }
  }

  return async function call(method, path, options = {}) {
    if (!backendUrl) {
      throw new BackendError("This build has no server address.");
    }
    const { status, text } = await exchange(method, path, options);
    if (status === 204) return null;

    const body = parseJson(text);
    if (body && status === (options.expect ?? 200)) return body;
    if (body?.error && typeof body.message === "string") {
      throw new BackendError(body.message, { status, body });
    }
    throw new BackendError(`The server gave an unexpected answer (${status}).`);
  };
}

export function urlFor(backendUrl, path) {
  return backendUrl.replace(/\/+$/, "") + path;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
