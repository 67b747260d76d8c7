const MESSAGES = {
  timeout: "Device did not respond",
  refused: "The device refused the command",
  lost: "The connection was lost",
  interrupted: "Interrupted when the app left the screen",
  superseded: "Replaced by a newer command",
};

export class DeviceError extends Error {
  constructor(kind, message) {
    super(message || MESSAGES[kind]);
    this.kind = kind;
  }
}
