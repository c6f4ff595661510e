/**
 * A PushSender that logs each push in `pushes` and contacts no service.
 * `getResult(device, message)` decides the outcome of a send.
 */
export function createLoggingPushSender(getResult = () => ({ status: "accepted" })) {
  const pushes = [];
  return {
    pushes,
    async send(device, message) {
      pushes.push({ token: device.token, ...message });
      return getResult(device, message);
    },
  };
}
